import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { RowTitle } from '@/ui/ListRow';
import { spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { usePageLimit } from '@/ui/usePageLimit';

import type { GeneratedDocument } from '../documentTypes';
import { FIRST_PAGE_SIZE, PacketList, PacketListRow } from '../PacketList';

/** A note in another script has hundreds of distinct characters. */
const MAX_LISTED_CHARACTERS = 30;

function formatCharacters(characters: string[]): string {
  const listedCharacters = characters.slice(0, MAX_LISTED_CHARACTERS).join(' ');
  return characters.length > MAX_LISTED_CHARACTERS ? `${listedCharacters} …` : listedCharacters;
}

/** Names every item that is not in the document, and the characters that it could not print. */
export function DocumentReview({ document }: { document: GeneratedDocument }) {
  const { t } = useI18n();
  const isLargeText = useIsLargeText();
  const { limit, loadNextPage } = usePageLimit(FIRST_PAGE_SIZE);
  const { volumes, problems, missingCharacters, titlesWithMissingCharacters } = document;
  const rows = [
    ...problems,
    ...titlesWithMissingCharacters.map((title) => ({ title, reason: 'characters' as const })),
  ];
  useAnnouncement(t('packet.review.heading'));

  return (
    <PacketList
      heading={t('packet.review.heading')}
      intro={t(volumes.length > 0 ? 'packet.review.intro' : 'packet.review.nothingIncluded')}
      data={rows.slice(0, limit)}
      onEndReached={() => loadNextPage(rows.length)}
      renderItem={({ item: { title, reason } }) => (
        <PacketListRow>
          <Row accessible gap="md" align="flex-start" style={{ paddingVertical: spacing.sm }}>
            {!isLargeText && <Icon icon={TriangleAlert} color="warning" />}
            <RowTitle title={title} subtitle={t(`packet.review.reasons.${reason}`)} />
          </Row>
        </PacketListRow>
      )}
    >
      {missingCharacters.length > 0 && (
        <Banner
          title={t('packet.review.charactersTitle')}
          message={t('packet.review.characters', {
            characters: formatCharacters(missingCharacters),
          })}
        />
      )}
    </PacketList>
  );
}
