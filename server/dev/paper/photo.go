package paper

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"math"
	"math/rand/v2"

	"zapas/internal/recognition/program"
	"zapas/internal/recognition/raster"
)

// Damage describes how a photo differs from the printed page. Lengths are shares of the page.
type Damage struct {
	// LongSide is the size of the photo in pixels.
	LongSide int
	// Rotation is in degrees, tilt included.
	Rotation float64
	// PerspectiveX and PerspectiveY are how much larger one edge of the page is than the opposite one.
	PerspectiveX, PerspectiveY float64
	// Shadow is the share of light that a shadow across the page takes away.
	Shadow float64
	// Blur is the standard deviation in pixels, and Noise that in brightness levels.
	Blur, Noise float64
	// Crease is the slope at which the page bends at a fold.
	Crease   float64
	HasStamp bool
	// Seed places the shadow, the crease and the stamp.
	Seed uint64
}

// LightDamage is a careful photo, small enough for quick tests.
var LightDamage = Damage{LongSide: 1800, Rotation: 2, PerspectiveY: 0.04, Shadow: 0.15, Blur: 0.5, Noise: 2}

// GenerateDamage returns the random damage of a hurried photo.
func GenerateDamage(seed uint64) Damage {
	random := rand.New(rand.NewPCG(seed, 3))
	generateOffset := func(limit float64) float64 { return (2*random.Float64() - 1) * limit }
	longSide := pickItem(random, []int{2200, 3000, 3000})
	return Damage{
		LongSide: longSide, Seed: seed,
		Rotation:     pickItem(random, []float64{0, 0, 90, 180, 270}) + generateOffset(7),
		PerspectiveX: generateOffset(0.12), PerspectiveY: generateOffset(0.16),
		Shadow: 0.5 * random.Float64(),
		Blur:   (0.5 + 0.9*random.Float64()) * float64(longSide) / 3000, Noise: 2 + 4*random.Float64(),
		Crease:   float64(random.IntN(2)) * generateOffset(0.035),
		HasStamp: random.IntN(2) == 0,
	}
}

// PhotographPDF returns a JPEG photo of each page of pdf.
func PhotographPDF(ctx context.Context, pdf []byte, damage Damage) ([][]byte, error) {
	pageCount, err := program.CountPDFPages(ctx, pdf)
	if err != nil {
		return nil, err
	}
	photos := make([][]byte, pageCount)
	for index := range photos {
		page, err := program.RenderPDFPage(ctx, pdf, index+1, damage.LongSide)
		if err != nil {
			return nil, err
		}
		random := rand.New(rand.NewPCG(damage.Seed, uint64(index)))
		photo := newScene(raster.Blur(raster.ExtractLuminance(page), max(damage.Blur, 0.3)), damage, random).render()
		var encoded bytes.Buffer
		if err := jpeg.Encode(&encoded, photo, &jpeg.Options{Quality: 80}); err != nil {
			return nil, fmt.Errorf("encode page %d: %w", index+1, err)
		}
		photos[index] = encoded.Bytes()
	}
	return photos, nil
}

// CreateThreeLinePhoto returns CreateThreeLineWaybill as a lightly damaged JPEG photo.
func CreateThreeLinePhoto(ctx context.Context) ([]byte, error) {
	photos, err := PhotographPDF(ctx, RenderPDF(CreateThreeLineWaybill()), LightDamage)
	if err != nil {
		return nil, err
	}
	return photos[0], nil
}

// scene is a page on a desk. Page coordinates are pixels from the page's center.
type scene struct {
	Damage
	page                           *image.Gray
	random                         *rand.Rand
	width, height                  float64
	creaseX, stampX, stampY        float64
	shadowX, shadowY, shadowOffset float64
}

func newScene(page *image.Gray, damage Damage, random *rand.Rand) *scene {
	s := &scene{Damage: damage, page: page, random: random, width: float64(page.Rect.Dx()), height: float64(page.Rect.Dy())}
	s.creaseX = (random.Float64() - 0.5) * 0.4 * s.width
	s.stampX, s.stampY = (0.1+0.3*random.Float64())*s.width, (0.4*random.Float64()-0.3)*s.height
	s.shadowY, s.shadowX = math.Sincos(2 * math.Pi * random.Float64())
	s.shadowOffset = (random.Float64() - 0.5) * 0.5 * s.width
	return s
}

func (s *scene) render() image.Image {
	sin, cos := math.Sincos(s.Rotation * math.Pi / 180)
	// The frame holds the whole rotated page and some of the desk.
	margin := 1.02 + (math.Abs(s.PerspectiveX)+math.Abs(s.PerspectiveY))/2
	frameWidth := margin * (s.width*math.Abs(cos) + s.height*math.Abs(sin))
	frameHeight := margin * (s.width*math.Abs(sin) + s.height*math.Abs(cos))
	step := max(frameWidth, frameHeight) / float64(s.LongSide)

	photo := image.NewRGBA(image.Rect(0, 0, int(frameWidth/step), int(frameHeight/step)))
	for row := range photo.Rect.Dy() {
		for column := range photo.Rect.Dx() {
			frameX, frameY := float64(column)*step-frameWidth/2, float64(row)*step-frameHeight/2
			x, y := frameX*cos+frameY*sin, frameY*cos-frameX*sin
			depth := 1 + s.PerspectiveX*x/s.width + s.PerspectiveY*y/s.height
			x, y = x/depth, y/depth
			y += s.Crease * math.Abs(x-s.creaseX)

			light, noise := s.getLight(x, y), s.Noise*s.random.NormFloat64()
			pixel := photo.Pix[photo.PixOffset(column, row):]
			for channel, value := range s.getColor(x, y) {
				pixel[channel] = uint8(min(max(value*light+noise, 0), 255))
			}
			pixel[3] = 255
		}
	}
	return photo
}

func (s *scene) getLight(x, y float64) float64 {
	distance := (x*s.shadowX + y*s.shadowY - s.shadowOffset) / (0.02 * s.width)
	light := (1 - s.Shadow*(0.5+0.5*distance/(1+math.Abs(distance)))) * (0.95 - 0.1*x/s.width)
	if offset := (x - s.creaseX) / (0.002 * s.width); s.Crease != 0 {
		light *= 1 - 0.18/(1+offset*offset)
	}
	return light
}

func (s *scene) getColor(x, y float64) [3]float64 {
	pageX, pageY := x+s.width/2, y+s.height/2
	if pageX < 0 || pageY < 0 || pageX >= s.width-1 || pageY >= s.height-1 {
		grain := 1 + 0.12*math.Sin(y/9+3*math.Sin(x/170))
		return [3]float64{125 * grain, 92 * grain, 62 * grain}
	}
	shareX, shareY := pageX-math.Floor(pageX), pageY-math.Floor(pageY)
	pixels := s.page.Pix[s.page.PixOffset(int(pageX), int(pageY)):]
	upper := float64(pixels[0])*(1-shareX) + float64(pixels[1])*shareX
	lower := float64(pixels[s.page.Stride])*(1-shareX) + float64(pixels[s.page.Stride+1])*shareX
	value := 35 + 0.8*(upper*(1-shareY)+lower*shareY)
	if s.HasStamp && s.isStampInk(x-s.stampX, y-s.stampY) {
		return [3]float64{0.4 * value, 0.45 * value, 0.78 * value}
	}
	return [3]float64{value, 0.98 * value, 0.93 * value}
}

// isStampInk draws a round stamp of 40 mm: two rings with strokes between and inside them.
func (s *scene) isStampInk(x, y float64) bool {
	radius := 0.067 * max(s.width, s.height)
	if math.Abs(x) > radius || math.Abs(y) > radius {
		return false
	}
	switch distance := math.Hypot(x, y) / radius; {
	case distance > 1:
		return false
	case distance > 0.96 || math.Abs(distance-0.68) < 0.012:
		return true
	case distance > 0.76 && distance < 0.9:
		return math.Sin(70*math.Atan2(y, x)+40*distance) > 0.4
	default:
		return distance < 0.55 && math.Sin(14*y/radius) > 0 && math.Sin((60*x+25*y)/radius) > 0.4
	}
}
