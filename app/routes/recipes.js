import { ROUTES } from "../../constants/routes";

export default [
	{
		name: ROUTES.recipes,
		path: "recipes",
		sections: ["catalog"],
		getComponent: () => require("../../components/screens/RecipesScreen").default,
	},
	{
		name: ROUTES.recipeDetail,
		path: "recipes/:id",
		sections: ["catalog", "warehouse_documents", "assistant", "analytics"],
		getComponent: () => require("../../components/screens/RecipeDetailScreen").default,
	},
	{
		name: ROUTES.recipeEditor,
		path: "recipe-editor/:id?",
		sections: ["catalog"],
		getComponent: () => require("../../components/screens/RecipeEditorScreen").default,
	},
];
