// Package edixml reads the tax service's XML formats of supplier documents:
// УПД (transfer document), УКД (correction) and ЭТрН (transport waybill).
package edixml

import (
	"bytes"
	"encoding/xml"
	"errors"
	"io"
	"slices"
	"strings"

	"golang.org/x/net/html/charset"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"zapas/api"
	"zapas/internal/xmllimit"
)

// Limits of one XML file.
const (
	MaxFileBytes = 25 << 20
	MaxLineCount = 2000
	MaxCodeCount = 100_000
	// maxElementCount leaves room for MaxLineCount lines with MaxCodeCount codes.
	maxElementCount = 300_000
)

// Form codes (КНД) of the tax service.
const (
	formCodeTransfer   = "1115131"
	formCodeCorrection = "1115133"
	formCodeWaybill    = "1110339"
)

var supportedVersions = []string{"5.01", "5.02", "5.03"}

type fileElement struct {
	ID       string `xml:"ИдФайл,attr"`
	Version  string `xml:"ВерсФорм,attr"`
	Document struct {
		FormCode         string           `xml:"КНД,attr"`
		Function         string           `xml:"Функция,attr"`
		TransferHeader   transferHeader   `xml:"СвСчФакт"`
		TransferTable    transferTable    `xml:"ТаблСчФакт"`
		Waybills         []waybillNumber  `xml:"СвПродПер>СвПер>ТранГруз>ТранНакл"`
		CorrectionHeader correctionHeader `xml:"СвКСчФ"`
		CorrectionTable  correctionTable  `xml:"ТаблКСчФ"`
		Shipment         shipmentElement  `xml:"СодИнфГО"`
	} `xml:"Документ"`
}

// Parse returns the values of one XML file. Every error is a problem whose code names the cause.
func Parse(content []byte) (api.EdiContent, error) {
	if len(content) > MaxFileBytes {
		return api.EdiContent{}, ErrFileTooLarge
	}
	file, err := decodeFile(content)
	if err != nil {
		return api.EdiContent{}, err
	}

	var reader valueReader
	var document api.EdiContent
	switch file.Document.FormCode {
	case formCodeTransfer:
		document = readTransfer(&reader, file)
	case formCodeCorrection:
		document = readCorrection(&reader, file)
	case formCodeWaybill:
		document = readWaybill(&reader, file)
	default:
		return api.EdiContent{}, ErrUnsupportedDocument.With("form_code", shortenText(file.Document.FormCode))
	}
	if !slices.Contains(supportedVersions, file.Version) {
		return api.EdiContent{}, ErrUnsupportedVersion.With("version", shortenText(file.Version))
	}
	reader.lineNumber = 0
	reader.checkKeyLength("НомерДок", document.Number)
	for _, reference := range document.References {
		reader.checkKeyLength("НомерДок", reference.Number)
		reader.checkKeyLength("ИдДок", reference.FileID)
	}
	if reader.err != nil {
		return api.EdiContent{}, reader.err
	}
	if CountMarkCodes(document) > MaxCodeCount {
		return api.EdiContent{}, ErrTooManyCodes
	}
	document.FileID = strings.TrimSpace(file.ID)
	return document, nil
}

// CountMarkCodes returns the number of marking codes on all lines of document.
func CountMarkCodes(document api.EdiContent) int {
	codeCount := 0
	for _, line := range document.Lines {
		codeCount += len(line.MarkCodes)
	}
	return codeCount
}

func decodeFile(content []byte) (*fileElement, error) {
	source := &sourceReader{reader: bytes.NewReader(content)}
	guard := newGuard(source, content)
	decoder := xml.NewTokenDecoder(guard)
	root, err := findRoot(decoder, source)
	if err != nil {
		return nil, err
	}
	if root.Name.Local != "Файл" {
		return nil, ErrUnsupportedDocument.With("root_element", shortenText(root.Name.Local))
	}

	var file fileElement
	err = decoder.DecodeElement(&file, &root)
	switch {
	case err == nil:
		return &file, nil
	case errors.Is(err, ErrTooManyLines):
		return nil, err
	case source.isExhausted:
		return nil, ErrTruncated
	default:
		lineNumber, _ := guard.Decoder.InputPos()
		return nil, ErrMalformed.With("line", lineNumber).With("cause", shortenText(err.Error()))
	}
}

// newGuard follows the XML rule for encodings: a byte order mark, otherwise the declaration.
func newGuard(source io.Reader, content []byte) *xmllimit.Guard {
	guard := xmllimit.NewGuard(transform.NewReader(source, unicode.BOMOverride(transform.Nop)), maxElementCount)
	guard.Decoder.CharsetReader = func(label string, input io.Reader) (io.Reader, error) {
		if _, _, hasByteOrderMark := charset.DetermineEncoding(content, ""); hasByteOrderMark {
			return input, nil
		}
		return charset.NewReaderLabel(label, input)
	}
	return guard
}

func findRoot(decoder *xml.Decoder, source *sourceReader) (xml.StartElement, error) {
	hasDeclaration := false
	for {
		token, err := decoder.Token()
		switch {
		case err == nil:
		case errors.Is(err, xmllimit.ErrTooComplex):
			return xml.StartElement{}, ErrMalformed.With("line", 1).With("cause", err.Error())
		case !hasDeclaration:
			return xml.StartElement{}, ErrNotXML
		case source.isExhausted:
			return xml.StartElement{}, ErrTruncated
		default:
			// The root's name is Cyrillic, so it is the first token that a wrong encoding breaks.
			return xml.StartElement{}, ErrEncodingMismatch
		}
		switch token := token.(type) {
		case xml.ProcInst:
			hasDeclaration = true
		case xml.StartElement:
			return token, nil
		}
	}
}

// sourceReader records that the decoder needed more bytes than the file has.
type sourceReader struct {
	reader      io.Reader
	isExhausted bool
}

func (s *sourceReader) Read(buffer []byte) (int, error) {
	byteCount, err := s.reader.Read(buffer)
	s.isExhausted = err != nil
	return byteCount, err
}

// lineList stops decoding at MaxLineCount, before a file of empty lines can exhaust memory.
type lineList[Line any] []Line

func (lines *lineList[Line]) UnmarshalXML(decoder *xml.Decoder, start xml.StartElement) error {
	if len(*lines) == MaxLineCount {
		return ErrTooManyLines
	}
	var line Line
	if err := decoder.DecodeElement(&line, &start); err != nil {
		return err
	}
	*lines = append(*lines, line)
	return nil
}
