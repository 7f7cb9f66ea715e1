module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      // The allowlist keeps the server's secrets in .env out of the app.
      // A release bundle fails to build without API_URL.
      { allowlist: ['API_URL'], allowUndefined: !api.env('production'), quiet: true },
    ],
  ],
  env: {
    // Bundles only the Paper components that the app imports.
    production: { plugins: ['react-native-paper/babel'] },
  },
});
