// Metro applies this preset by itself, but Jest reads it from here.
module.exports = { presets: ['babel-preset-expo'] };
