package edixml

import (
	"fmt"

	"zapas/internal/problem"
)

// Causes for which a file is refused.
var (
	ErrFileTooLarge        = problem.TooLarge("edi_file_too_large", "the file exceeds the limit in bytes", MaxFileBytes)
	ErrTooManyLines        = problem.TooLarge("edi_too_many_lines", "the document has more lines than the limit", MaxLineCount)
	ErrTooManyCodes        = problem.TooLarge("edi_too_many_codes", "the document has more marking codes than the limit", MaxCodeCount)
	ErrNotXML              = problem.Invalid("edi_not_xml", "the file is not XML")
	ErrTruncated           = problem.Invalid("edi_truncated", "the file is cut short: it ends before its closing tag")
	ErrEncodingMismatch    = problem.Invalid("edi_encoding_mismatch", "the file is not in the encoding that its XML declaration names")
	ErrMalformed           = problem.Invalid("edi_malformed", "the XML is not well-formed")
	ErrUnsupportedDocument = problem.Invalid("edi_unsupported_document", "the file is not a УПД, УКД or ЭТрН from a supplier")
	ErrUnsupportedVersion  = problem.Invalid("edi_unsupported_version", "the format version is not 5.01, 5.02 or 5.03")
	ErrInvalidValue        = problem.Invalid("edi_invalid_value", "a field is missing or has an invalid value")
	ErrArchiveDamaged      = problem.Invalid("edi_archive_damaged", "the ZIP archive is damaged or encrypted")
	ErrArchiveEmpty        = problem.Invalid("edi_archive_empty", "the ZIP archive holds no XML file")
	ErrArchiveTooLarge     = problem.TooLarge("edi_archive_too_large", "the ZIP archive expands beyond a limit", MaxExpandedBytes).
				With("file_limit", MaxArchiveFileCount)
)

// shortenText bounds a value from the file before it appears in a message.
func shortenText(text string) string {
	return fmt.Sprintf("%.60s", text)
}
