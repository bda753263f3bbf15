module.exports = {
  presets: ["babel-preset-expo"],
  // An absolute alias would be compiled into Metro's cache, which checkouts share.
  plugins: [["module-resolver", { cwd: __dirname, alias: { "~": "./src" } }]],
};
