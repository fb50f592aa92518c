package main

import (
	"encoding/json"
	"errors"
	"io"
	"os"
)

// readLimitedFile reads at most one byte more than maxSize, which is enough for a refusal.
func readLimitedFile(path string, maxSize int64) ([]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(io.LimitReader(file, maxSize+1))
	return content, errors.Join(err, file.Close())
}

func printJSON(result any) error {
	encoder := json.NewEncoder(os.Stdout)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(result)
}
