package httpapi

import (
	"context"

	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/recipe"
)

func (s *Server) ListRecipes(ctx context.Context, request api.ListRecipesRequestObject) (api.ListRecipesResponseObject, error) {
	cards, err := recipe.List(ctx, s.pool, getPrincipal(ctx), request.Params.Status)
	return api.ListRecipes200JSONResponse{Items: cards}, err
}

func (s *Server) GetRecipe(ctx context.Context, request api.GetRecipeRequestObject) (api.GetRecipeResponseObject, error) {
	card, err := recipe.Get(ctx, s.pool, getPrincipal(ctx), request.ID)
	return api.GetRecipe200JSONResponse(card), err
}

func (s *Server) SaveRecipe(ctx context.Context, request api.SaveRecipeRequestObject) (api.SaveRecipeResponseObject, error) {
	principal := getPrincipal(ctx)
	card, err := runInTransaction(ctx, s, func(tx pgx.Tx) (api.Recipe, error) {
		if err := recipe.Save(ctx, tx, principal, request.ID, *request.Body); err != nil {
			return api.Recipe{}, err
		}
		return recipe.Get(ctx, tx, principal, request.ID)
	})
	return api.SaveRecipe200JSONResponse(card), err
}

func (s *Server) ApproveRecipe(ctx context.Context, request api.ApproveRecipeRequestObject) (api.ApproveRecipeResponseObject, error) {
	principal := getPrincipal(ctx)
	card, err := runInTransaction(ctx, s, func(tx pgx.Tx) (api.Recipe, error) {
		if err := recipe.Approve(ctx, tx, principal, request.ID); err != nil {
			return api.Recipe{}, err
		}
		return recipe.Get(ctx, tx, principal, request.ID)
	})
	return api.ApproveRecipe200JSONResponse(card), err
}

func (s *Server) DeleteRecipe(ctx context.Context, request api.DeleteRecipeRequestObject) (api.DeleteRecipeResponseObject, error) {
	return api.DeleteRecipe204Response{}, pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		return recipe.Delete(ctx, tx, getPrincipal(ctx), request.ID)
	})
}
