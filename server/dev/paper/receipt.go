package paper

import (
	"fmt"

	"github.com/boombuler/barcode/qr"
)

// ReceiptsPerPage is the number of cash receipts on a full page of RenderReceiptsPDF.
const ReceiptsPerPage = 8

// RenderReceiptsPDF returns A4 pages of cash receipts, whose QR codes hold payloads and are 24 mm wide.
func RenderReceiptsPDF(payloads []string) ([]byte, error) {
	const columnCount, codeSize = 4, 68.0
	c := canvas{width: a4Short, height: a4Long, face: typefaces[0]}
	c.addPage()
	for index, payload := range payloads {
		code, err := qr.Encode(payload, qr.M, qr.Auto)
		if err != nil {
			return nil, fmt.Errorf("encode payload %q: %w", payload, err)
		}
		if index > 0 && index%ReceiptsPerPage == 0 {
			c.addPage()
		}
		left, top := 20+float64(index%columnCount)*141, 40+float64(index%ReceiptsPerPage/columnCount)*390
		c.strokeBox(left, top, 132, 300, 0.3)
		c.drawText(left+28, top+12, "КАССОВЫЙ ЧЕК", textStyle{9, true})
		for row, product := range products[index%ReceiptsPerPage:][:8] {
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
