package main

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"os"

	"github.com/shopspring/decimal"

	"zapas/internal/edi/edixml"
)

func init() {
	commands["parse-edi"] = command{summary: "Print a УПД, УКД or ЭТрН file as JSON", run: runParseEDI}
}

func runParseEDI(_ context.Context, arguments []string) error {
	if len(arguments) != 1 {
		return errors.New("usage: zapas parse-edi FILE")
	}
	file, err := os.Open(arguments[0])
	if err != nil {
		return err
	}
	// One byte beyond the limit is enough for Parse to refuse the file.
	content, err := io.ReadAll(io.LimitReader(file, edixml.MaxFileBytes+1))
	if err = errors.Join(err, file.Close()); err != nil {
		return err
	}
	document, err := edixml.Parse(content)
	if err != nil {
		return err
	}

	decimal.TrimTrailingZeros = false // Money prints with its two decimals.
	encoder := json.NewEncoder(os.Stdout)
	encoder.SetEscapeHTML(false)
	encoder.SetIndent("", "  ")
	return encoder.Encode(document)
}
