import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';

import type { HelpEntry } from '@/content/types';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { useAction } from '@/ui/useAction';

import { CallButton } from './CallButton';

function Detail({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row gap="sm" align="flex-start">
      <Column style={styles.detailIcon}>
        <Icon icon={icon} size={16} />
      </Column>
      <Text variant="secondary" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}

export function HelpEntryCard({ entry }: { entry: HelpEntry }) {
  const { t } = useI18n();
  const { linking } = useServices();
  const { name, serviceArea, description, hours, address, phone, phoneExtension, url } = entry;
  const openWebsite = useAction(
    (value: string) => linking.openWebsite(value),
    t('help.websiteFailed'),
  );
  const openMap = useAction((value: string) => linking.openMap(value), t('help.mapFailed'));
  const secondaryProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;

  return (
    <Card>
      <Column>
        <Heading>{name}</Heading>
        <Text variant="label" color="textSecondary">
          {serviceArea}
        </Text>
      </Column>
      <Text variant="secondary">{description}</Text>
      <Row wrap gap="sm" style={styles.buttons}>
        {phone !== undefined && (
          <CallButton
            name={name}
            phone={phone}
            extension={phoneExtension}
            isFullWidth={address !== undefined}
          />
        )}
        {url !== undefined && (
          <Button
            {...secondaryProps}
            label={t('help.website')}
            accessibilityLabel={t('help.websiteOf', { name })}
            icon={Globe}
            onPress={() => openWebsite(url)}
          />
        )}
        {address !== undefined && (
          <Button
            {...secondaryProps}
            label={t('help.map')}
            accessibilityLabel={t('help.mapOf', { name })}
            icon={MapIcon}
            onPress={() => openMap(address)}
          />
        )}
      </Row>
      <Detail icon={Clock} text={hours ?? t('help.noHours')} />
      {address !== undefined && <Detail icon={MapPin} text={address} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  detailIcon: { marginTop: 3 },
  buttons: { marginVertical: spacing.xs },
  button: { flexGrow: 1 },
});
