import { ScrollView, type ScrollViewProps } from 'react-native';
import { useContentStyle } from './use-content-style';

export function ScrollContent({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  const contentStyle = useContentStyle();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
    />
  );
}
