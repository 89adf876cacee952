module.exports = {
  // `npx react-native-asset` links these files into android/ and ios/.
  assets: ['./assets/fonts'],
};
