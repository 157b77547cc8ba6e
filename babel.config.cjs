// For Jest. Metro applies the same preset and profile by itself.
const createPreset = (options) => [
  'babel-preset-expo',
  { unstable_transformProfile: 'hermes-stable', ...options },
];

module.exports = {
  presets: [createPreset()],
  overrides: [
    {
      // Jest has no UI thread, and the worklets plugin triples Reanimated's compile time.
      test: /node_modules/,
      presets: [createPreset({ worklets: false, reanimated: false })],
    },
  ],
};
