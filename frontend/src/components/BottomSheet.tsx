import { NavigationRouteContext } from '@react-navigation/native';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useRegisterOpenSheet } from '../shared/stores/openSheets';
import { createStyles, useTheme } from '../shared/theme';
import { DiscardDialog } from './DiscardDialog';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Overlay, OverlayTitle } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useDiscardGuard } from './useDiscardGuard';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** False gives a full-height sheet for content that scrolls by itself. */
  scrollable?: boolean;
}

interface BottomSheetProps extends SheetPanelProps {
  visible: boolean;
  /** Asks before the sheet or its screen is closed, because it holds unsaved input. */
  isDirty?: boolean;
  /** Keeps the user from closing the sheet while a request is in flight. */
  busy?: boolean;
}

/** A modal sheet. Its children are mounted only while it is visible. */
export function BottomSheet({ visible, ...props }: BottomSheetProps) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ isDirty, busy, onClose, ...panelProps }: Omit<BottomSheetProps, 'visible'>) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isInsideScreen = use(NavigationRouteContext) !== undefined;
  useRegisterOpenSheet();

  function requestClose() {
    if (busy) return;
    if (isDirty) setIsConfirming(true);
    else onClose();
  }

  return (
    <>
      <Overlay onDismiss={requestClose}>
        <SheetPanel {...panelProps} onClose={requestClose} />
      </Overlay>
      <DiscardDialog
        visible={isConfirming}
        onDiscard={onClose}
        onCancel={() => setIsConfirming(false)}
      />
      {isDirty && isInsideScreen && <ScreenRemovalGuard onDiscard={onClose} />}
    </>
  );
}

/** A separate component, because the guard's hooks throw outside a screen. */
function ScreenRemovalGuard({ onDiscard }: { onDiscard: () => void }) {
  return useDiscardGuard(true, onDiscard).discardDialog;
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  footer,
  scrollable = true,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const { compactFontScale, durations, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragOffset.set(withTiming(0));
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
    });
  const heightStyle = scrollable ? styles.contentHeight : styles.fullHeight;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        entering={SlideInDown.duration(durations.medium)}
        exiting={SlideOutDown.duration(durations.short)}
        style={heightStyle}
      >
        <Animated.View
          style={[styles.panel, heightStyle, { paddingBottom: insets.bottom }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <View style={styles.titleRow}>
                <View style={styles.title}>
                  <OverlayTitle title={title} />
                  {subtitle ? (
                    <Text
                      variant="label"
                      color="textMuted"
                      maxFontSizeMultiplier={compactFontScale}
                    >
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {scrollable ? (
            <SheetScrollView contentStyle={styles.content}>{children}</SheetScrollView>
          ) : (
            <View style={[styles.content, styles.fullHeight]}>{children}</View>
          )}
          {footer ? (
            <View style={styles.footer}>
              <FontScaleLimit>{footer}</FontScaleLimit>
            </View>
          ) : null}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  contentHeight: { flexShrink: 1 },
  fullHeight: { flex: 1 },
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: {
    width: sizes.touchTarget,
    height: spacing.xs,
    alignSelf: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.border,
  },
}));
