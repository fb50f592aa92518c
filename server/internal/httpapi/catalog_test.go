package httpapi_test

import (
	"net/http"

	"github.com/google/uuid"

	"zapas/api"
)

func init() {
	itemBody, supplierBody := object{"name": "Butter", "unit": "kg"}, object{"name": "Northern Farm LLC"}
	createSupplierID := func(s *testServer) string {
		return decodeResponse[api.Supplier](s.signIn(s.facility.Manager).send(http.MethodPost, "/suppliers", supplierBody)).ID.String()
	}
	buildRecipeBody := func(s *testServer) object {
		line := object{"item_id": createTestItem(s, "Tomatoes").ID, "gross_qty": "1.2", "net_qty": "1"}
		return object{"dish_item_id": createTestItem(s, "Tomato sauce").ID, "output_qty": "1", "lines": []object{line}}
	}
	createRecipePath := func(s *testServer) string {
		path := "/recipes/" + uuid.NewString()
		s.signIn(s.facility.Manager).send(http.MethodPut, path, buildRecipeBody(s)).expectStatus(http.StatusOK)
		return path
	}

	registerAccessCases(map[string]accessCase{
		"listItems": func(s *testServer) accessRequest {
			return accessRequest{path: "/items", privateText: createTestItem(s, "Butter").ID.String()}
		},
		"createItem": func(s *testServer) accessRequest {
			id := createTestItem(s, "Saffron").ID
			return accessRequest{path: "/items", body: object{"id": id, "name": "Salt", "unit": "kg"}, privateText: "Saffron"}
		},
		"updateItem": func(s *testServer) accessRequest {
			return accessRequest{path: "/items/" + createTestItem(s, "Milk").ID.String(), body: itemBody}
		},
		"listSuppliers": func(s *testServer) accessRequest {
			return accessRequest{path: "/suppliers", privateText: createSupplierID(s)}
		},
		"createSupplier": func(s *testServer) accessRequest {
			return accessRequest{path: "/suppliers", body: object{"id": createSupplierID(s), "name": "Other"}, privateText: "Northern"}
		},
		"updateSupplier": func(s *testServer) accessRequest {
			return accessRequest{path: "/suppliers/" + createSupplierID(s), body: supplierBody}
		},
		"listRecipes": func(s *testServer) accessRequest {
			createRecipePath(s)
			return accessRequest{path: "/recipes", privateText: "Tomato sauce"}
		},
		"getRecipe":     func(s *testServer) accessRequest { return accessRequest{path: createRecipePath(s)} },
		"deleteRecipe":  func(s *testServer) accessRequest { return accessRequest{path: createRecipePath(s)} },
		"approveRecipe": func(s *testServer) accessRequest { return accessRequest{path: createRecipePath(s) + "/approve"} },
		"saveRecipe": func(s *testServer) accessRequest {
			return accessRequest{path: createRecipePath(s), body: buildRecipeBody(s)}
		},
	})
}

// createTestItem returns the item with name that is held in kilograms, creating it if needed.
func createTestItem(s *testServer, name string) api.Item {
	return decodeResponse[api.Item](s.signIn(s.facility.Manager).send(http.MethodPost, "/items", object{"name": name, "unit": "kg"}))
}
