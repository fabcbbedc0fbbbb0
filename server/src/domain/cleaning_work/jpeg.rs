use std::io::Cursor;

use image::{
    DynamicImage, ImageDecoder, ImageResult,
    codecs::jpeg::{JpegDecoder, JpegEncoder},
};

const THUMBNAIL_EDGE_PIXELS: u32 = 480;
/// Keeps a review of 20 photos, with its JSON, under 400 KB.
const MAX_THUMBNAIL_BYTES: usize = 19_000;
const THUMBNAIL_QUALITIES: [u8; 6] = [70, 50, 35, 20, 10, 2];

/// Returns the width and height from the header, or `None` when `file` is not a JPEG.
pub fn read_dimensions(file: &[u8]) -> Option<(u32, u32)> {
    Some(JpegDecoder::new(Cursor::new(file)).ok()?.dimensions())
}

/// Scales the photo down, and encodes it at the highest quality that fits `MAX_THUMBNAIL_BYTES`.
pub fn create_thumbnail(file: &[u8]) -> ImageResult<Vec<u8>> {
    let mut decoder = JpegDecoder::new(Cursor::new(file))?;
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    if image.width().max(image.height()) > THUMBNAIL_EDGE_PIXELS {
        image = image.thumbnail(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS);
    }
    // The thumbnail has no EXIF data, so its pixels must be upright.
    image.apply_orientation(orientation);
    let pixels = image.into_rgb8();

    let mut thumbnail = Vec::new();
    for quality in THUMBNAIL_QUALITIES {
        thumbnail.clear();
        JpegEncoder::new_with_quality(&mut thumbnail, quality).encode_image(&pixels)?;
        if thumbnail.len() <= MAX_THUMBNAIL_BYTES {
            break;
        }
    }
    Ok(thumbnail)
}
