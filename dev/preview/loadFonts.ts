const fontUrls = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Registers each bundled font under its file name, as iOS and Android do. */
export async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(fontUrls).map(([path, url]) => {
    const family = path.replace(/^.*\/|\.ttf$/g, '');
    // The full weight range stops the browser from synthesizing bold text.
    return new FontFace(family, `url(${url})`, { weight: '100 900' });
  });
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map(fontFace => fontFace.load()));
}
