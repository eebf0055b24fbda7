const MB = 1024 * 1024

/** What the importer takes. Anything past these is refused before it is unpacked or decoded. */
export const LIMITS = {
  fileBytes: 200 * MB,
  textBytes: 20 * MB,
  besideBytes: MB,
  unzippedBytes: 400 * MB,
  unzippedGrowthBytes: 100 * MB,
  entries: 10_000,
  nesting: 100,
  picturePixels: 50_000_000
}

/** A size as a message shows it. */
export const megabytes = bytes => Math.ceil(bytes / MB)
