package main

import (
	"context"
	"errors"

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
	content, err := readLimitedFile(arguments[0], edixml.MaxFileBytes)
	if err != nil {
		return err
	}
	document, err := edixml.Parse(content)
	if err != nil {
		return err
	}

	decimal.TrimTrailingZeros = false // Money prints with its two decimals.
	return printJSON(document)
}
