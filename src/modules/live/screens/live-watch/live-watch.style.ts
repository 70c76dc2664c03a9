import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  landscapeVideo: { aspectRatio: 16 / 9 },
  // A portrait frame at full width would push the map off the screen.
  portraitVideo: { aspectRatio: 1 },
  centeredContent: { justifyContent: 'center' },
});
