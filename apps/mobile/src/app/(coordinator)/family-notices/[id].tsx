import type { BulletinReport } from '@makerspace/domain/texts/schemas';
import { sharedTextOf, textOf } from '@makerspace/domain/texts/wording';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextOffer } from '@/components/texts/TextOffer';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { useBulletin } from '@/hooks/useTexts';
import { shareText } from '@/services/files.service';
import { toast } from '@/store/toast.store';

export default function BulletinScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useBulletin(id);

  async function share({ content, hubName }: BulletinReport): Promise<void> {
    try {
      const outcome = await shareText(sharedTextOf(content, hubName));
      if (outcome === 'copied') toast.success(t('term.notices.copied'));
    } catch {
      toast.error(t('files.errors.not_shared'));
    }
  }

  return (
    <Screen title={t('term.notices.one')}>
      <QueryView query={query}>
        {(bulletin) => {
          const { content, hubName, guardians, hasGateway, isCurrent } = bulletin;
          const count = Object.values(guardians).reduce((sum, some) => sum + some);
          return (
            <>
              <Card>
                <Text variant="small" selectable>
                  {textOf(content, hubName, language)}
                </Text>
              </Card>
              <Text variant="small">{t('term.notices.inApp', { count })}</Text>
              {!isCurrent && <Notice tone="warning" message={t('term.errors.bulletin_outdated')} />}
              {hasGateway && <TextOffer bulletin={bulletin} />}
              {!hasGateway && isCurrent && <Notice message={t('term.texts.noGateway')} />}
              {isCurrent && (
                <Button
                  icon="share-social-outline"
                  variant={hasGateway ? 'secondary' : 'primary'}
                  label={t('term.notices.share')}
                  onPress={() => share(bulletin)}
                />
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
