package edi

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/api"
	"zapas/internal/attachment"
	"zapas/internal/auth"
	"zapas/internal/edi/edixml"
)

// Import adds an XML file, or each XML file of a ZIP archive, to the inbox. A document that is
// already there is reported as a duplicate. A single file that cannot be read is an error; in an
// archive it is that file's result.
func Import(ctx context.Context, pool *pgxpool.Pool, attachments *attachment.Service, principal auth.Principal, upload edixml.File) (api.EdiImportResultList, error) {
	importFile := func(file edixml.File) (api.EdiImportResult, error) {
		result := api.EdiImportResult{FileName: file.Name, Status: api.EdiImportResultStatusDuplicate}
		content, err := edixml.Parse(file.Content)
		if err != nil {
			return result, err
		}
		id, isNew, err := storeArrival(ctx, pool, attachments, principal, arrival{file: file, content: content})
		result.ID = &id
		if isNew {
			result.Status = api.EdiImportResultStatusImported
		}
		return result, err
	}

	if !edixml.IsArchive(upload.Content) {
		result, err := importFile(upload)
		return api.EdiImportResultList{Items: []api.EdiImportResult{result}}, err
	}
	files, err := edixml.ExtractFiles(upload.Content)
	if err != nil {
		return api.EdiImportResultList{}, err
	}
	results := make([]api.EdiImportResult, len(files))
	for index, file := range files {
		results[index], err = importFile(file)
		switch {
		case errors.Is(err, edixml.ErrUnsupportedDocument):
			results[index] = api.EdiImportResult{FileName: file.Name, Status: api.EdiImportResultStatusSkipped}
		case err != nil:
			results[index] = api.EdiImportResult{FileName: file.Name, Status: api.EdiImportResultStatusFailed, Problem: describeRefusal(ctx, err)}
		}
	}
	return api.EdiImportResultList{Items: results}, nil
}
