module.exports = {
  presets: [
    [
      'babel-preset-expo',
      // Outlining would move a callback out of its worklet, where the UI thread cannot call it.
      { 'react-compiler': { environment: { enableFunctionOutlining: false } } },
    ],
  ],
};
