package edixml

import (
	"archive/zip"
	"bytes"
	"errors"
	"path"
	"slices"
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

	entries := slices.DeleteFunc(archive.File, func(entry *zip.File) bool {
		name := getBaseName(entry)
		// macOS adds a "._" metadata entry for each file.
		return !strings.EqualFold(path.Ext(name), ".xml") || strings.HasPrefix(name, "._")
	})
	if err := checkEntries(entries); err != nil {
		return nil, err
	}
	files := make([]File, len(entries))
	for index, entry := range entries {
		entryContent, err := readEntry(entry)
		if err != nil {
			return nil, ErrArchiveDamaged
		}
		files[index] = File{Name: getBaseName(entry), Content: entryContent}
	}
	return files, nil
}

// checkEntries trusts the declared sizes, because archive/zip fails a read that exceeds them.
func checkEntries(entries []*zip.File) error {
	if len(entries) == 0 {
		return ErrArchiveEmpty
	}
	remainingBytes := uint64(MaxExpandedBytes)
	for index, entry := range entries {
		if index == MaxArchiveFileCount || entry.UncompressedSize64 > remainingBytes {
			return ErrArchiveTooLarge
		}
		remainingBytes -= entry.UncompressedSize64
	}
	return nil
}

func readEntry(entry *zip.File) ([]byte, error) {
	reader, err := entry.Open()
	if err != nil {
		return nil, err
	}
	content := bytes.NewBuffer(make([]byte, 0, entry.UncompressedSize64+bytes.MinRead))
	_, err = content.ReadFrom(reader)
	return content.Bytes(), errors.Join(err, reader.Close())
}

func getBaseName(entry *zip.File) string {
	name := entry.Name
	if entry.NonUTF8 {
		// Russian Windows writes entry names in code page 866, in which every byte is valid.
		name, _ = charmap.CodePage866.NewDecoder().String(name)
	}
	return path.Base(strings.ReplaceAll(name, `\`, "/"))
}
