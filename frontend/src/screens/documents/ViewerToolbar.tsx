import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useShareDocumentMutation, type PatientDocument } from '../../shared/hooks/documents';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { createStyles, useTheme } from '../../shared/theme';

interface PagerProps {
  pageNumber: number;
  /** 0 until a page has loaded. */
  pageCount: number;
  onPageChange: (pageNumber: number) => void;
}

interface ViewerToolbarProps extends PagerProps {
  document: PatientDocument;
  onEdit: (() => void) | undefined;
}

export function ViewerToolbar({ document, onEdit, ...pagerProps }: ViewerToolbarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const share = useShareDocumentMutation(document);

  function shareOriginal() {
    share.mutate(undefined, {
      onError: () => showToast(t('documents.viewer.shareFailed'), 'error'),
    });
  }

  return (
    <Row gap="xs" justify="space-between">
      <View style={styles.slot}>
        {share.isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : (
          <IconButton
            icon="export-variant"
            variant="secondary"
            label={t('documents.viewer.share')}
            disabled={!isOnline}
            onPress={shareOriginal}
          />
        )}
      </View>
      {pagerProps.pageCount > 1 && <Pager {...pagerProps} />}
      {pagerProps.pageCount === 1 && (
        <Text variant="caption" color="textMuted" align="center" style={styles.hint}>
          {t('documents.viewer.zoomHint')}
        </Text>
      )}
      <View style={styles.slot}>
        {onEdit && (
          <IconButton
            icon="pencil-outline"
            variant="secondary"
            label={t('documents.form.editTitle')}
            onPress={onEdit}
          />
        )}
      </View>
    </Row>
  );
}

function Pager({ pageNumber, pageCount, onPageChange }: PagerProps) {
  const { t } = useTranslation();
  const { compactFontScale } = useTheme();
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const labels = Array.from({ length: pageCount }, (_, index) => String(index + 1));

  function choosePage(label: string) {
    setIsChoosing(false);
    onPageChange(Number(label));
  }

  return (
    <Row gap="xxs">
      <IconButton
        icon="chevron-left"
        label={t('documents.viewer.previous')}
        disabled={pageNumber === 1}
        onPress={() => onPageChange(pageNumber - 1)}
      />
      <Touchable
        aria-label={t('documents.viewer.positionLabel', { pageNumber, pageCount })}
        onPress={() => setIsChoosing(true)}
        style={styles.position}
      >
        <Text variant="labelStrong" maxFontSizeMultiplier={compactFontScale}>
          {t('documents.viewer.position', { pageNumber, pageCount })}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('documents.viewer.next')}
        disabled={pageNumber === pageCount}
        onPress={() => onPageChange(pageNumber + 1)}
      />
      <BottomSheet
        visible={isChoosing}
        title={t('documents.viewer.goToPage')}
        onClose={() => setIsChoosing(false)}
      >
        <ChipGroup
          isLabelHidden
          label={t('documents.viewer.goToPage')}
          options={labels.map((label) => ({ label, value: label }))}
          value={String(pageNumber)}
          onChange={choosePage}
        />
      </BottomSheet>
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  slot: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  hint: { flex: 1 },
  position: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}));
