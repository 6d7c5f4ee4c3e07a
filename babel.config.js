module.exports = { presets: ['babel-preset-expo'], plugins: ['./scripts/babelDropCodecImport.js'] };
