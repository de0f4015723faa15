import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useIsOnline } from '../shared/hooks/useIsOnline';
import { createStyles, useTheme } from '../shared/theme';
import { Banner } from './Banner';
import { FontScaleLimit } from './FontScaleLimit';
import { useToastClearance } from './Toast';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Stays in view at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** `plain` draws the footer on the page background instead of a bar. */
  footerVariant?: 'surface' | 'plain';
  /** False gives an unpadded body for content that scrolls by itself, such as `CardList`. */
  scrollable?: boolean;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?: () => unknown;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Replaces the text of the offline banner. */
  offlineMessage?: string;
}

export function Screen({
  header,
  children,
  footer,
  footerVariant = 'surface',
  scrollable = true,
  onRefresh,
  scrollRef,
  offlineMessage,
}: ScreenProps) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const refreshControl = useRefreshControl(onRefresh);
  const [measuredFooterHeight, setFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  useToastClearance(footerHeight, tabBarHeight);

  const footerBar = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
      style={[styles.footer, styles[footerVariant], { paddingBottom: bottomInset + spacing.md }]}
    >
      <FontScaleLimit>{footer}</FontScaleLimit>
    </View>
  ) : null;

  if (!scrollable) {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.screen}
      >
        {header}
        <OfflineBanner message={offlineMessage} />
        <View style={styles.body}>{children}</View>
        {footerBar}
      </KeyboardAvoidingView>
    );
  }

  return (
    <View style={styles.screen}>
      {header}
      <OfflineBanner message={offlineMessage} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: (footer ? 0 : bottomInset) + spacing.lg },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset + tabBarHeight }}>
        {footerBar}
      </KeyboardStickyView>
    </View>
  );
}

function OfflineBanner({ message }: { message: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View aria-live="polite" style={styles.banner}>
      <FontScaleLimit>
        <Banner tone="warning" icon="wifi-off" message={message ?? t('common.offline.banner')} />
      </FontScaleLimit>
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  surface: {
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  plain: { backgroundColor: colors.background },
}));
