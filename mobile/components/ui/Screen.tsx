import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '@/constants';
import { useTranslation } from '@/locales';
import { IconButton } from './IconButton';
import { PageTitle } from './PageTitle';
import { Text } from './Text';

interface Props {
  title: string;
  /** A screen above the tabs: it gets a Back button, and keeps clear of the home bar. */
  back?: boolean;
  /** Buttons at the end of the title's row. */
  actions?: ReactNode;
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for content that scrolls by itself. It then gets no padding. */
  scroll?: boolean;
  children: ReactNode;
}

/** A screen opened by a link has nothing behind it, so it leads to Search. */
export function leaveScreen() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A screen's frame: its title, safe areas, room for the keyboard and a readable width. */
export function Screen(props: Props) {
  const { title, back, actions, footer, scroll = true, children } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const foot = { paddingBottom: Math.max(back ? insets.bottom : 0, space.md) };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <PageTitle title={title} />
      <View style={[styles.column, styles.header, back && styles.headerWithBack]}>
        {back && <IconButton icon={ArrowLeft} label={t('back')} onPress={leaveScreen} />}
        <Text
          role="heading"
          variant={back ? 'heading' : 'display'}
          numberOfLines={back ? 1 : 2}
          style={styles.fill}
        >
          {title}
        </Text>
        {actions}
      </View>
      {scroll ? (
        <ScrollView
          // A keyboard can then scroll a page that has nothing else to focus.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content, !footer && foot]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footerBar}>
          <View style={[styles.column, styles.footer, foot]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 56,
    paddingHorizontal: space.md,
  },
  headerWithBack: { paddingHorizontal: space.xs },
  content: { flexGrow: 1, gap: space.md, padding: space.md, paddingTop: space.sm },
  footerBar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  footer: { gap: space.sm, paddingHorizontal: space.md, paddingTop: 12 },
}));
