module.exports = (api) => {
  // Jest runs Reanimated's mock, which needs no worklets, and their plugin slows an empty cache.
  const worklets = !api.env('test');
  return {
    presets: [['babel-preset-expo', { worklets, reanimated: worklets }]],
    // The generated drizzle migrations import their .sql files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
