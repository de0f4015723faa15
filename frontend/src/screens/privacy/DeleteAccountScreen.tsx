import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useDeletionQuery } from '../../shared/hooks/privacy';
import { DeletionConsequences } from './DeletionConsequences';
import { DeletionForm } from './DeletionForm';
import { PendingDeletionCard } from './PendingDeletionCard';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useDeletionQuery();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isPending = Boolean(query.data?.requestedAt);

  // The form is at the bottom and its result at the top.
  useEffect(() => {
    if (isPending) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isPending]);

  return (
    <Screen
      header={<ScreenHeader variant="back" title={t('privacy.deletion.title')} />}
      onRefresh={query.refetch}
      scrollRef={scrollRef}
    >
      <QueryBoundary query={query}>
        {(deletion) => (
          <>
            {isPending ? (
              <PendingDeletionCard purgeAt={deletion.purgeAt} />
            ) : (
              <Text color="textMuted">{t('privacy.deletion.intro')}</Text>
            )}
            <DeletionConsequences deletion={deletion} />
            {!isPending && <DeletionForm />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
