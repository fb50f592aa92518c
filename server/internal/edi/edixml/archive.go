package edixml

import (
	"archive/zip"
	"bytes"
	"errors"
	"io"
	"path"
	"strings"

	"golang.org/x/text/encoding/charmap"
)

// Limits of one ZIP archive.
const (
	MaxArchiveFileCount = 1000
	MaxExpandedBytes    = 100 << 20
)

// File is an XML file with its original bytes.
type File struct {
	Name    string
	Content []byte
}

// IsArchive reports whether content starts with a ZIP signature.
func IsArchive(content []byte) bool {
	return bytes.HasPrefix(content, []byte("PK"))
}

// ExtractFiles returns the XML files of a ZIP archive. Operators also pack signatures and printed forms, which it omits.
func ExtractFiles(content []byte) ([]File, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	// Entry names are only displayed, so an insecure path is harmless.
	if err != nil && !errors.Is(err, zip.ErrInsecurePath) {
		return nil, ErrArchiveDamaged
	}

	var files []File
	var expandedBytes uint64
	for _, entry := range archive.File {
		name := getBaseName(entry)
		// macOS adds a "._" metadata entry for each file.
		if !strings.EqualFold(path.Ext(name), ".xml") || strings.HasPrefix(name, "._") {
			continue
		}
		// The declared size can be trusted: archive/zip fails a read that exceeds it.
		if len(files) == MaxArchiveFileCount || entry.UncompressedSize64 > MaxExpandedBytes-expandedBytes {
			return nil, ErrArchiveTooLarge
		}
		expandedBytes += entry.UncompressedSize64
		entryContent, err := readEntry(entry)
		if err != nil {
			return nil, ErrArchiveDamaged
		}
		files = append(files, File{Name: name, Content: entryContent})
	}
	if len(files) == 0 {
		return nil, ErrArchiveEmpty
	}
	return files, nil
}

func readEntry(entry *zip.File) ([]byte, error) {
	reader, err := entry.Open()
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(reader)
	return content, errors.Join(err, reader.Close())
}

func getBaseName(entry *zip.File) string {
	name := entry.Name
	if entry.NonUTF8 {
		// Russian Windows writes entry names in code page 866, in which every byte is valid.
		name, _ = charmap.CodePage866.NewDecoder().String(name)
	}
	return path.Base(strings.ReplaceAll(name, `\`, "/"))
}
