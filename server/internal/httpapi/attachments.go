package httpapi

import (
	"context"
	"mime"
	"slices"

	"zapas/api"
	"zapas/internal/attachment"
)

// displayableTypes cannot run scripts in a browser. Other files are served as opaque bytes.
var displayableTypes = []string{"image/jpeg", "image/png", "image/webp", "application/pdf"}

func (s *Server) UploadAttachment(ctx context.Context, request api.UploadAttachmentRequestObject) (api.UploadAttachmentResponseObject, error) {
	content, err := readBody(request.Body)
	if err != nil {
		return nil, err
	}
	saved, err := s.attachments.Save(ctx, getPrincipal(ctx), attachment.Upload{
		ID: request.ID, Section: request.Params.Section, FileName: request.Params.FileName, Content: content,
	})
	return api.UploadAttachment200JSONResponse(saved), err
}

func (s *Server) GetAttachment(ctx context.Context, request api.GetAttachmentRequestObject) (api.GetAttachmentResponseObject, error) {
	file, err := attachment.Get(ctx, s.pool, getPrincipal(ctx), request.ID)
	return api.GetAttachment200JSONResponse(file), err
}

func (s *Server) DownloadAttachment(ctx context.Context, request api.DownloadAttachmentRequestObject) (api.DownloadAttachmentResponseObject, error) {
	file, content, err := s.attachments.Open(ctx, getPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	if !slices.Contains(displayableTypes, file.ContentType) {
		file.ContentType = "application/octet-stream"
	}
	return api.DownloadAttachment200AsteriskResponse{
		Body:          content,
		ContentType:   file.ContentType,
		ContentLength: int64(file.Size),
		Headers: api.DownloadAttachment200ResponseHeaders{
			ContentDisposition: mime.FormatMediaType("attachment", map[string]string{"filename": file.FileName}),
		},
	}, nil
}
