// Package xmllimit bounds the structure of untrusted XML. encoding/xml spends up to 50 bytes of
// memory on each byte of nested elements or attributes, so a limit on the file's size is not enough.
package xmllimit

import (
	"bytes"
	"encoding/xml"
	"errors"
	"io"
)

const (
	maxDepth          = 100
	maxAttributeCount = 200
	// maxEqualsSignCount stops the decoder inside a tag of endless attributes. It also applies to
	// text, so it exceeds the length of a spreadsheet cell.
	maxEqualsSignCount = 50_000
)

// ErrTooComplex reports XML beyond a limit of this package or of its caller.
var ErrTooComplex = errors.New("the XML has too many elements, attributes or levels")

// Guard is an xml.TokenReader that fails with ErrTooComplex.
type Guard struct {
	// Decoder reads the source. The caller may set its options and ask for its position.
	Decoder *xml.Decoder
	// RemainingElementCount falls with each element. The caller may change it between tokens.
	RemainingElementCount int

	source *countingReader
	depth  int
}

// NewGuard allows maxElementCount elements in source.
func NewGuard(source io.Reader, maxElementCount int) *Guard {
	counting := &countingReader{reader: source}
	return &Guard{Decoder: xml.NewDecoder(counting), RemainingElementCount: maxElementCount, source: counting}
}

// Token returns the next token of Decoder.
func (g *Guard) Token() (xml.Token, error) {
	g.source.equalsSignCount = 0
	token, err := g.Decoder.Token()
	switch token := token.(type) {
	case xml.StartElement:
		g.depth++
		g.RemainingElementCount--
		if g.depth > maxDepth || g.RemainingElementCount < 0 || len(token.Attr) > maxAttributeCount {
			return nil, ErrTooComplex
		}
	case xml.EndElement:
		g.depth--
	}
	return token, err
}

type countingReader struct {
	reader          io.Reader
	equalsSignCount int
}

func (r *countingReader) Read(buffer []byte) (int, error) {
	if r.equalsSignCount > maxEqualsSignCount {
		return 0, ErrTooComplex
	}
	byteCount, err := r.reader.Read(buffer)
	r.equalsSignCount += bytes.Count(buffer[:byteCount], []byte("="))
	return byteCount, err
}
