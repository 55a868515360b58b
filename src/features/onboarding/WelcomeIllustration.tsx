import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

export function WelcomeIllustration() {
  return (
    <View aria-hidden style={{ aspectRatio: 350 / 170 }}>
      <Svg width="100%" height="100%" viewBox="0 0 350 170">
        <Rect width="350" height="170" rx="24" fill="#12305A" />
        <Circle cx="282" cy="44" r="20" fill="#FFC857" />
        <Path d="M22 170V96h44V72h40v98zM250 170v-70h34V86h44v84z" fill="#1C4279" />
        <G fill="#2C5A9C">
          <Rect x="32" y="108" width="9" height="12" rx="2" />
          <Rect x="47" y="108" width="9" height="12" rx="2" />
          <Rect x="32" y="130" width="9" height="12" rx="2" />
          <Rect x="76" y="84" width="9" height="12" rx="2" />
          <Rect x="76" y="106" width="9" height="12" rx="2" />
          <Rect x="294" y="98" width="9" height="12" rx="2" />
          <Rect x="309" y="98" width="9" height="12" rx="2" />
          <Rect x="309" y="120" width="9" height="12" rx="2" />
        </G>
        <Path d="M108 170V82l62-46 62 46v88z" fill="#F4F6F9" />
        <Path
          d="M98 88l72-54 72 54"
          fill="none"
          stroke="#8FB6FF"
          strokeWidth="10"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Rect x="126" y="98" width="30" height="30" rx="4" fill="#FFC857" />
        <Path d="M141 98v30M126 113h30" stroke="#F4F6F9" strokeWidth="3" />
        <Path d="M172 170v-56a16 16 0 0 1 32 0v56z" fill="#1B54C2" />
        <Circle cx="196" cy="138" r="2.5" fill="#FFC857" />
        <G transform="rotate(6 246 140)">
          <Rect x="220" y="104" width="52" height="52" rx="4" fill="#FFFFFF" />
          <Path d="M229 115h30M229 123h22" stroke="#A9B5C4" strokeWidth="3" strokeLinecap="round" />
        </G>
        <Path d="M208 170v-44a6 6 0 0 1 6-6h18l8 9h36a6 6 0 0 1 6 6v35z" fill="#FFC857" />
        <Path
          d="M234 150l8 8 15-16"
          fill="none"
          stroke="#12305A"
          strokeWidth="5"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
