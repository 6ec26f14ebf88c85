import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, spacing } from '../constants/theme';
import AppText from './AppText';
import IconTile from './IconTile';
import SpringPressable from './SpringPressable';

/** A row of a RowGroup. `accessory` is a node before the chevron. Without `onPress` it only informs. */
const SettingsRow = ({
  icon,
  tone,
  title,
  description,
  value,
  accessory,
  hasChevron = true,
  ...pressableProps
}) => {
  const Container = pressableProps.onPress ? SpringPressable : View;
  return (
    <Container
      aria-label={[title, value, description].filter(Boolean).join(', ')}
      {...pressableProps}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{title}</AppText>
        {description ? (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="secondaryText" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {accessory}
      {pressableProps.onPress && hasChevron && (
        <Icon source="chevron-right" size={22} color={colors.secondaryText} />
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '38%' },
});

export default SettingsRow;
