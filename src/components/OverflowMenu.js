import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { Icon, Menu } from 'react-native-paper';
import { colors, radii, sizes, spacing } from '../constants/theme';
import AppIconButton from './AppIconButton';
import AppText from './AppText';
import SpringPressable from './SpringPressable';

/**
 * Mounts Paper's Menu only while open, so that a long list can have one in each row.
 *
 * @param {{ actions: ({ label: string, icon: string, onPress: Function, isDestructive?: boolean } | false)[] }} props
 */
const OverflowMenu = ({ actions, label, icon = 'dots-vertical', ...buttonProps }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  // Paper's Menu lets the Android back press through, which would also leave the screen.
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  const button = (
    <AppIconButton
      icon={icon}
      {...buttonProps}
      label={label ?? t('moreActions')}
      onPress={() => setIsOpen(true)}
    />
  );
  if (!isOpen) return button;

  const handleSelect = (action) => {
    setIsOpen(false);
    action.onPress();
  };

  return (
    <Menu
      visible
      anchor={button}
      anchorPosition="bottom"
      // Edge-to-edge, the anchor's measured position already includes the status bar.
      statusBarHeight={0}
      overlayAccessibilityLabel={t('close')}
      onDismiss={() => setIsOpen(false)}
      contentStyle={styles.menu}
    >
      {actions.filter(Boolean).map((action) => (
        <SpringPressable
          key={action.label}
          role="menuitem"
          aria-label={action.label}
          onPress={() => handleSelect(action)}
          style={styles.action}
        >
          <Icon
            source={action.icon}
            size={22}
            color={action.isDestructive ? colors.error : colors.secondaryText}
          />
          <AppText variant="bodyMedium" color={action.isDestructive ? 'error' : 'text'} style={styles.label}>
            {action.label}
          </AppText>
        </SpringPressable>
      ))}
    </Menu>
  );
};

const styles = StyleSheet.create({
  menu: { minWidth: 220, maxWidth: 300, borderRadius: radii.row },
  action: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flexShrink: 1 },
});

export default OverflowMenu;
