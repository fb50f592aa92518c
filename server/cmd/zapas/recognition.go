package main

import (
	"context"
	"errors"
	"slices"

	"zapas/internal/recognition"
)

func init() {
	commands["recognize-waybill"] = command{summary: "Print the waybill in FILE... (its pages) as JSON", run: runRecognizeWaybill}
	commands["scan-receipts"] = command{summary: "Print the fiscal QR codes in FILE... as JSON", run: runScanReceipts}
}

func runRecognizeWaybill(ctx context.Context, paths []string) error {
	files, err := readRecognitionFiles(paths)
	if err != nil {
		return err
	}
	document, err := recognition.RecognizeWaybill(ctx, files, nil)
	if err != nil {
		return err
	}
	return printJSON(document)
}

func runScanReceipts(ctx context.Context, paths []string) error {
	files, err := readRecognitionFiles(paths)
	if err != nil {
		return err
	}
	payloads := []string{}
	for _, content := range files {
		found, err := recognition.ScanReceipts(ctx, content, nil)
		if err != nil {
			return err
		}
		payloads = append(payloads, slices.DeleteFunc(found, func(payload string) bool { return slices.Contains(payloads, payload) })...)
	}
	return printJSON(map[string][]string{"payloads": payloads})
}

func readRecognitionFiles(paths []string) ([][]byte, error) {
	if len(paths) == 0 {
		return nil, errors.New("expected the path of a JPEG, PNG, WebP or PDF file")
	}
	files := make([][]byte, len(paths))
	for index, path := range paths {
		content, err := readLimitedFile(path, recognition.MaxFileSize)
		if err != nil {
			return nil, err
		}
		files[index] = content
	}
	return files, nil
}
