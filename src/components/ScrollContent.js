import { ScrollView } from 'react-native';
import { spacing } from '../constants/theme';
import { useContentStyle } from '../hooks/useContentStyle';

/** A scrolling column of cards. A long list is a FlatList with `useContentStyle` instead. */
const ScrollContent = ({ hasFab, contentContainerStyle, ...scrollViewProps }) => {
  const contentStyle = useContentStyle({ hasFab });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[contentStyle, { gap: spacing.md }, contentContainerStyle]}
    />
  );
};

export default ScrollContent;
