import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import type { Cycle } from '../../shared/hooks/cycles';
import { useTimeDependentText } from '../../shared/hooks/useTimeDependentText';
import { createStyles } from '../../shared/theme';
import { expandCycleType, formatCyclePeriod, formatCycleType } from './format';

interface CycleEntryProps {
  cycle: Cycle;
  isLast: boolean;
  onEdit: (() => void) | undefined;
}

/** A cycle's card beside its part of the timeline. */
export function CycleEntry({ cycle, isLast, onEdit }: CycleEntryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const isCurrent = cycle.status === 'in_progress';
  const expansion = expandCycleType(cycle.type);
  const period = useTimeDependentText(() => formatCyclePeriod(cycle));

  return (
    <Row align="stretch">
      <View style={styles.track}>
        <View style={[styles.halo, isCurrent && styles.currentHalo]}>
          <View style={[styles.node, isCurrent && styles.currentNode]} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <Card onPress={onEdit} style={styles.card}>
        <Row wrap justify="space-between">
          <Text variant="heading" style={isNarrowScreen ? styles.narrowTitle : styles.title}>
            {formatCycleType(cycle.type)}
          </Text>
          <StatusBadge
            tone={isCurrent ? 'primary' : 'neutral'}
            label={t(`cycles.statuses.${cycle.status}`)}
          />
        </Row>
        <Stack gap="xxs">
          {expansion && (
            <Text variant="label" color="textMuted">
              {expansion}
            </Text>
          )}
          <Text variant="label" color="textMuted">
            {period}
          </Text>
        </Stack>
        {cycle.notes !== '' && <Text variant="label">{cycle.notes}</Text>}
        {onEdit && (
          <Row gap="xs">
            <Icon name="pencil-outline" size="sm" color="primary" />
            <Text variant="labelStrong" color="primary">
              {t('common.actions.edit')}
            </Text>
          </Row>
        )}
      </Card>
    </Row>
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, spacing }) => ({
  track: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg },
  halo: { padding: spacing.xs, borderRadius: radii.full },
  currentHalo: { backgroundColor: colors.primarySoft },
  node: {
    width: spacing.lg,
    height: spacing.lg,
    borderWidth: borderWidths.thick,
    borderColor: colors.inputBorder,
    borderRadius: radii.full,
  },
  currentNode: { borderColor: colors.primary, backgroundColor: colors.primary },
  // The negative margin carries the line across the gap to the next entry's node.
  line: {
    flex: 1,
    width: borderWidths.thick,
    marginBottom: -spacing.xl,
    backgroundColor: colors.border,
  },
  card: { flex: 1, gap: spacing.sm },
  title: { flexGrow: 1, flexBasis: '58%' },
  // Keeps the title's own width, so the badge wraps instead of the title.
  narrowTitle: { flexShrink: 1 },
}));
