package paper

import (
	"fmt"

	"github.com/boombuler/barcode/qr"
)

// RenderReceiptsPDF returns A4 pages with eight cash receipts each, whose QR codes hold payloads
// and are 24 mm wide.
func RenderReceiptsPDF(payloads []string) ([]byte, error) {
	const columnCount, receiptsPerPage, codeSize = 4, 8, 68.0
	c := canvas{width: a4Short, height: a4Long, face: typefaces[0]}
	c.addPage()
	for index, payload := range payloads {
		code, err := qr.Encode(payload, qr.M, qr.Auto)
		if err != nil {
			return nil, fmt.Errorf("encode payload %q: %w", payload, err)
		}
		if index > 0 && index%receiptsPerPage == 0 {
			c.addPage()
		}
		left, top := 20+float64(index%columnCount)*141, 40+float64(index%receiptsPerPage/columnCount)*390
		c.strokeBox(left, top, 132, 300, 0.3)
		c.drawText(left+28, top+12, "КАССОВЫЙ ЧЕК", textStyle{9, true})
		for row, product := range products[index%receiptsPerPage:][:8] {
			name := c.wrapText(product.name, 116, textStyle{size: 7})[0]
			c.drawText(left+8, top+40+float64(row)*18, name, textStyle{size: 7})
		}

		moduleCount := code.Bounds().Dx()
		moduleSize := codeSize / float64(moduleCount)
		for y := range moduleCount {
			for x := range moduleCount {
				if brightness, _, _, _ := code.At(x, y).RGBA(); brightness == 0 {
					c.fillBox(left+32+float64(x)*moduleSize, top+210+float64(y)*moduleSize, moduleSize, moduleSize)
				}
			}
		}
	}
	return c.encode(), nil
}
