import Ban from 'lucide-react-native/icons/ban';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';

export const rentIcons = {
  due: { icon: CalendarDays, tone: 'neutral' },
  paid: { icon: CircleCheck, tone: 'rent' },
  refused: { icon: Ban, tone: 'primary' },
} as const;
