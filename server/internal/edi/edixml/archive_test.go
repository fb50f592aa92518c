package edixml_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"hash/crc32"
	"testing"

	"golang.org/x/text/encoding/charmap"

	"zapas/internal/edi/edixml"
	"zapas/internal/problem"
	"zapas/internal/testassert"
)

// createArchive stores content under each name, and declares declaredSize as its expanded size.
func createArchive(t testing.TB, content string, declaredSize int, names ...string) []byte {
	t.Helper()
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	for _, name := range names {
		entry, err := writer.CreateRaw(&zip.FileHeader{
			Name: name, CompressedSize64: uint64(len(content)), UncompressedSize64: uint64(declaredSize),
			CRC32: crc32.ChecksumIEEE([]byte(content)),
		})
		testassert.RequireNoError(t, err)
		if _, err := entry.Write([]byte(content)); err != nil {
			t.Fatal(err)
		}
	}
	testassert.RequireNoError(t, writer.Close())
	return archive.Bytes()
}

func TestExtractFilesReturnsOnlyXMLFilesByBaseName(t *testing.T) {
	archive := createArchive(t, "<a/>", 4,
		"day/a.XML", "day/a.xml.sig", "a.pdf", "__MACOSX/._a.xml", "../b.xml", encodeText(t, charmap.CodePage866, "УПД.xml"))

	actual, err := edixml.ExtractFiles(archive)

	content := []byte("<a/>")
	expected := []edixml.File{{Name: "a.XML", Content: content}, {Name: "b.xml", Content: content}, {Name: "УПД.xml", Content: content}}
	testassert.RequireNoError(t, err)
	testassert.ExpectEqual(t, "files", actual, expected)
}

func TestExtractFilesNamesTheCauseOfARefusal(t *testing.T) {
	var manyNames []string
	for index := range edixml.MaxArchiveFileCount + 1 {
		manyNames = append(manyNames, fmt.Sprintf("%d.xml", index))
	}
	testCases := map[string]struct {
		archive  []byte
		expected error
	}{
		"no XML":           {createArchive(t, "text", 4, "a.pdf"), edixml.ErrArchiveEmpty},
		"cut short":        {createArchive(t, "<a/>", 4, "a.xml")[:40], edixml.ErrArchiveDamaged},
		"understated size": {createArchive(t, "<a/>", 1, "a.xml"), edixml.ErrArchiveDamaged},
		"expands too far":  {createArchive(t, "<a/>", edixml.MaxExpandedBytes+1, "a.xml"), edixml.ErrArchiveTooLarge},
		"too many files":   {createArchive(t, "<a/>", 4, manyNames...), edixml.ErrArchiveTooLarge},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := edixml.ExtractFiles(testCase.archive)

			if !errors.Is(err, testCase.expected) {
				t.Errorf("ExtractFiles error = %v, expected %v", err, testCase.expected)
			}
		})
	}
}

func FuzzExtractFiles(f *testing.F) {
	f.Add(createArchive(f, "<a/>", 4, "a.xml", "a.sig"))
	f.Fuzz(func(t *testing.T, content []byte) {
		files, err := edixml.ExtractFiles(content)
		if len(files) == 0 && problem.GetCode(err) == "" {
			t.Errorf("no files, and error %v has no code", err)
		}
	})
}
