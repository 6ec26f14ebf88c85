import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getOwnerName } from '../../utils/registries';
import AppText from '../AppText';
import Avatar from '../Avatar';
import StatusChip from '../StatusChip';

/** `chips` hold StatusChip props. */
const OwnerRow = ({ owner, chips }) => (
  <View accessible style={styles.row}>
    <Avatar name={getOwnerName(owner)} />
    <View style={styles.texts}>
      <AppText variant={owner.displayName ? 'heading' : 'bodyMedium'}>{getOwnerName(owner)}</AppText>
      {owner.displayName ? (
        <AppText variant="caption" color="secondaryText">
          {owner.email}
        </AppText>
      ) : null}
      <View style={styles.chips}>
        {chips.filter(Boolean).map((chip) => (
          <StatusChip key={chip.label} {...chip} />
        ))}
      </View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});

export default OwnerRow;
