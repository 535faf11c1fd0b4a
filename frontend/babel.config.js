/** zip.js can load a codec from a URL. That is never used, and Hermes cannot compile its `import()`. */
const dropCodecImport = ({ template }) => ({
  visitor: {
    Import(path, { filename }) {
      if (!filename.includes('@zip.js')) return
      path.parentPath.replaceWith(
        template.expression.ast`Promise.reject(new Error('Codecs are not loaded from a URL.'))`,
      )
    },
  },
})

module.exports = (api) => {
  api.cache(true)
  return { presets: ['babel-preset-expo'], plugins: [dropCodecImport] }
}
