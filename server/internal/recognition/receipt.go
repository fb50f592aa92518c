package recognition

import (
	"context"
	"image"
	"math"
	"regexp"
	"slices"

	"zapas/internal/recognition/program"
	"zapas/internal/recognition/raster"
)

var (
	fiscalDrivePattern = regexp.MustCompile(`(?i)(^|[&?])fn=\d`)
	fiscalSignPattern  = regexp.MustCompile(`(?i)(^|[&?])fpd?=\d`)
)

// ScanReceipts returns the text of each fiscal QR code in a file, once, as decoded. Other QR codes
// are left out. A file without a fiscal code gives an empty result and no error.
func ScanReceipts(ctx context.Context, content []byte, onProgress ProgressFunc) ([]string, error) {
	payloads := []string{}
	err := forEachPage(ctx, [][]byte{content}, onProgress, func(_ int, s source) error {
		img, err := s.decodeImage(ctx)
		if err != nil {
			return err
		}
		found, err := scanPage(ctx, raster.ExtractLuminance(img))
		for _, payload := range found {
			if !slices.Contains(payloads, payload) {
				payloads = append(payloads, payload)
			}
		}
		return err
	})
	if err != nil {
		return nil, err
	}
	return payloads, nil
}

// scanPage always tries every tile of several versions of the page, because the number of codes
// is unknown. The costliest versions are tried only if the page seems to have none.
func scanPage(ctx context.Context, gray *image.Gray) ([]string, error) {
	const maxEnlargedPixelCount = 12_000_000
	enlargement := min(2, math.Sqrt(maxEnlargedPixelCount/float64(len(gray.Pix))))
	versions := []func() *image.Gray{
		func() *image.Gray { return gray },
		// Blurring closes the white streaks of a worn thermal head.
		func() *image.Gray { return raster.Blur(gray, 1.3) },
		func() *image.Gray { return raster.Sharpen(raster.Scale(gray, max(enlargement, 0.75)), 2.5) },
		func() *image.Gray { return raster.Scale(gray, 0.6) },
		func() *image.Gray { return raster.Blur(gray, 2.5) },
		func() *image.Gray { return raster.Scale(gray, 0.35) },
	}
	const alwaysTriedCount = 3

	var payloads []string
	for index, createVersion := range versions {
		if index >= alwaysTriedCount && len(payloads) > 0 {
			break
		}
		texts, err := program.ReadQRCodes(ctx, cutTiles(createVersion()))
		if err != nil {
			return nil, err
		}
		for _, text := range texts {
			if fiscalDrivePattern.MatchString(text) && fiscalSignPattern.MatchString(text) {
				payloads = append(payloads, text)
			}
		}
	}
	return payloads, nil
}

// cutTiles returns gray and nine half-size windows that overlap by half. ZXing confuses the finder
// patterns of different codes when it sees many at once.
func cutTiles(gray *image.Gray) []*image.Gray {
	tiles := []*image.Gray{gray}
	step := gray.Rect.Size().Div(4)
	for index := 0; index < 9 && step.X > 0 && step.Y > 0; index++ {
		corner := image.Pt(index%3*step.X, index/3*step.Y)
		if tile, isGray := gray.SubImage(image.Rectangle{Min: corner, Max: corner.Add(step.Mul(2))}).(*image.Gray); isGray {
			tiles = append(tiles, tile)
		}
	}
	return tiles
}
