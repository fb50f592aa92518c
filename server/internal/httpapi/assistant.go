package httpapi

import (
	"context"

	"zapas/api"
	"zapas/internal/jobs"
	"zapas/internal/nutrition"
	"zapas/internal/page"
)

func (s *Server) ListAssistantMessages(ctx context.Context, request api.ListAssistantMessagesRequestObject) (api.ListAssistantMessagesResponseObject, error) {
	pageRequest, err := page.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	messages, err := s.assistant.List(ctx, getPrincipal(ctx), pageRequest)
	return api.ListAssistantMessages200JSONResponse(messages), err
}

func (s *Server) SendAssistantMessage(ctx context.Context, request api.SendAssistantMessageRequestObject) (api.SendAssistantMessageResponseObject, error) {
	answer, err := s.assistant.Send(ctx, getPrincipal(ctx), *request.Body)
	if err == nil && answer.IsPending {
		s.jobs.Enqueue(ctx, jobs.AnswerAttachments, answer.ID)
	}
	return api.SendAssistantMessage200JSONResponse(answer), err
}

func (s *Server) ListNutritionReferences(_ context.Context, request api.ListNutritionReferencesRequestObject) (api.ListNutritionReferencesResponseObject, error) {
	return api.ListNutritionReferences200JSONResponse{Items: nutrition.SuggestReferences(request.Params.Name)}, nil
}
