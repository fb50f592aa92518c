paths:
  /recipes:
    get:
      operationId: listRecipes
      summary: List the facility's recipe cards by dish name, in one page
      x-access: { sections: [catalog, warehouse_documents, assistant, analytics] }
      parameters:
        - { name: status, in: query, schema: { $ref: "#/components/schemas/RecipeStatus" } }
      responses:
        "200":
          description: The cards, with the costs of the device's location.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RecipeList" }
        default: { $ref: "#/components/responses/Problem" }
  /recipes/{id}:
    get:
      operationId: getRecipe
      summary: Get a recipe card
      x-access: { sections: [catalog, warehouse_documents, assistant, analytics] }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The card.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Recipe" }
        default: { $ref: "#/components/responses/Problem" }
    put:
      operationId: saveRecipe
      summary: Create an active card or replace a card's content
      x-access: { sections: [catalog] }
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RecipeInput" }
      responses:
        "200":
          description: The card.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Recipe" }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: deleteRecipe
      summary: Delete a card, which needs `catalog`, or reject a proposed one
      x-access: { sections: [catalog, assistant] }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The card is deleted.
        default: { $ref: "#/components/responses/Problem" }
  /recipes/{id}/approve:
    post:
      operationId: approveRecipe
      summary: Activate a proposed card in place of its dish's active card
      x-access: { sections: [catalog] }
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The active card.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Recipe" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    RecipeStatus:
      type: string
      enum: [proposed, active]
    RecipeLineInput:
      description: Quantities are in the item's unit, for the card's whole `output_qty`.
      type: object
      required: [item_id, gross_qty, net_qty]
      properties:
        item_id: { type: string, format: uuid }
        gross_qty: { $ref: "#/components/schemas/Decimal" }
        net_qty: { $ref: "#/components/schemas/Decimal" }
    RecipeInput:
      type: object
      required: [dish_item_id, output_qty, lines]
      properties:
        version:
          description: The version that this edit is based on. Absent on creation.
          type: integer
        dish_item_id: { type: string, format: uuid }
        output_qty: { $ref: "#/components/schemas/Decimal" }
        instructions: { type: string, maxLength: 4000, x-go-type-skip-optional-pointer: true }
        lines:
          type: array
          minItems: 1
          maxItems: 200
          items: { $ref: "#/components/schemas/RecipeLineInput" }
    RecipeLine:
      type: object
      required: [item_id, item_name, unit, gross_qty, net_qty, cost, recipe_id]
      properties:
        item_id: { type: string, format: uuid }
        item_name: { type: string }
        unit: { $ref: "#/components/schemas/Unit" }
        gross_qty: { $ref: "#/components/schemas/Decimal" }
        net_qty: { $ref: "#/components/schemas/Decimal" }
        cost: { $ref: "#/components/schemas/NullableDecimal" }
        recipe_id:
          description: The ingredient's own active card.
          type: string
          format: uuid
          nullable: true
    Recipe:
      description: |
        A portion is one unit of the dish item. `kcal`, `protein`, `fat` and `carbs` are per portion,
        and null when an ingredient lacks the value. Costs sum the ingredients whose cost is known.
      type: object
      required:
        - id
        - version
        - status
        - dish_item_id
        - dish_name
        - category
        - unit
        - output_qty
        - instructions
        - lines
        - cost
        - cost_per_portion
        - items_without_cost
        - kcal
        - protein
        - fat
        - carbs
        - nutrition_per_100g
        - items_without_nutrition
        - external_id
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        status: { $ref: "#/components/schemas/RecipeStatus" }
        dish_item_id: { type: string, format: uuid }
        dish_name: { type: string }
        category: { type: string }
        unit: { $ref: "#/components/schemas/Unit" }
        output_qty: { $ref: "#/components/schemas/Decimal" }
        instructions: { type: string }
        lines:
          type: array
          items: { $ref: "#/components/schemas/RecipeLine" }
        cost: { $ref: "#/components/schemas/Decimal" }
        cost_per_portion: { $ref: "#/components/schemas/Decimal" }
        items_without_cost:
          description: Names of the ingredients, at any depth, that have no cost.
          type: array
          items: { type: string }
        kcal: { $ref: "#/components/schemas/NullableDecimal" }
        protein: { $ref: "#/components/schemas/NullableDecimal" }
        fat: { $ref: "#/components/schemas/NullableDecimal" }
        carbs: { $ref: "#/components/schemas/NullableDecimal" }
        nutrition_per_100g: { $ref: "#/components/schemas/Nutrition" }
        items_without_nutrition:
          description: Names of the ingredients, at any depth, that lack a value or a unit weight.
          type: array
          items: { type: string }
        external_id: { type: string, nullable: true }
    RecipeList:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/Recipe" }
        next_cursor: { type: string, nullable: true }
