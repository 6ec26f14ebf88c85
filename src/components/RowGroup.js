import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '../constants/theme';
import Card from './Card';

/** A card of rows with dividers between them. */
const RowGroup = ({ children }) => (
  <Card style={styles.card}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider bold />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
});

export default RowGroup;
