import { StyleSheet } from 'react-native';

/** The same in both colour schemes, so that the controls are never mistaken for the product. */
export const DEMO_COLORS = {
  surface: '#23233a',
  control: '#3a3a58',
  selected: '#5b4fe0',
  text: '#ffffff',
  secondaryText: '#c3c3d9',
};

export const demoTextStyles = StyleSheet.create({
  title: { color: DEMO_COLORS.text, fontSize: 20, fontWeight: '700' },
  label: { color: DEMO_COLORS.text, fontSize: 14, fontWeight: '600' },
  detail: { color: DEMO_COLORS.secondaryText, fontSize: 13 },
});
