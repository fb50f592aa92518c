package iiko

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"net/url"
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"zapas/internal/connector/inventory"
	"zapas/internal/vocabulary"
)

var productTypesByRole = map[inventory.ProductRole]string{
	inventory.RoleGoods: "GOODS", inventory.RolePreparation: "PREPARED", inventory.RoleDish: "DISH",
}

// unitNames are for the text of a refusal, which is in the server's language.
var unitNames = map[string]string{"kg": "кг", "l": "л", "pcs": "шт"}

// importedProductTypes can be in stock or on a bill. OUTER, for one, is a supplier's name for a product.
var importedProductTypes = []string{"GOODS", "PREPARED", "DISH", "MODIFIER"}

type corporateItems struct {
	Items []struct {
		ID       guid   `xml:"id"`
		ParentID guid   `xml:"parentId"`
		Name     string `xml:"name"`
		Type     string `xml:"type"`
	} `xml:"corporateItemDto"`
}

// entity is a unit or an account.
type entity struct {
	ID         guid
	Name, Type string
	Deleted    bool
}

// ReadStructure lists every account except the stores', because the server marks none as meant for write-offs.
func (c *Client) ReadStructure(ctx context.Context) (structure inventory.Structure, err error) {
	if structure.Departments, err = c.listCorporateItems(ctx, "corporation/departments", "DEPARTMENT"); err != nil {
		return structure, err
	}
	if structure.Stores, err = c.listCorporateItems(ctx, "corporation/stores", "STORE"); err != nil {
		return structure, err
	}
	var accounts []entity
	err = c.get(ctx, formatJSON, "v2/entities/accounts/list", nil, &accounts)
	for _, account := range accounts {
		if !account.Deleted && account.Type != "INVENTORY_ASSETS" {
			structure.ExpenseAccounts = append(structure.ExpenseAccounts, inventory.Record{ID: string(account.ID), Name: account.Name})
		}
	}
	return structure, err
}

func (c *Client) listCorporateItems(ctx context.Context, path, itemType string) (records []inventory.Record, err error) {
	var list corporateItems
	err = c.get(ctx, formatXML, path, nil, &list)
	for _, item := range list.Items {
		if item.Type == itemType {
			records = append(records, inventory.Record{ID: string(item.ID), Name: item.Name, DepartmentID: string(item.ParentID)})
		}
	}
	return records, err
}

// ReadCatalog reads everything, because the product list has no revision cursor.
func (c *Client) ReadCatalog(ctx context.Context) (catalog inventory.Catalog, err error) {
	if catalog.Suppliers, err = c.listSuppliers(ctx); err != nil {
		return catalog, err
	}
	if catalog.Products, err = c.listProducts(ctx); err != nil {
		return catalog, err
	}
	catalog.Recipes, err = c.listRecipes(ctx)
	return catalog, err
}

func (c *Client) listSuppliers(ctx context.Context) (suppliers []inventory.Record, err error) {
	var list struct {
		Employees []struct {
			ID      guid   `xml:"id"`
			Name    string `xml:"name"`
			TaxID   string `xml:"taxpayerIdNumber"`
			Deleted bool   `xml:"deleted"`
		} `xml:"employee"`
	}
	err = c.get(ctx, formatXML, "suppliers", nil, &list)
	for _, row := range list.Employees {
		suppliers = append(suppliers, inventory.Record{ID: string(row.ID), Name: row.Name, TaxID: row.TaxID, IsDeleted: row.Deleted})
	}
	return suppliers, err
}

func (c *Client) listUnits(ctx context.Context) (units []entity, err error) {
	err = c.get(ctx, formatJSON, "v2/entities/list", url.Values{"rootType": {"MeasureUnit"}}, &units)
	return units, err
}

type product struct {
	entity
	MainUnit   guid
	Containers []struct {
		entity
		Count decimal.Decimal
	}
	Barcodes []struct {
		Barcode     string
		ContainerID guid
	}
}

func (c *Client) listProducts(ctx context.Context) ([]inventory.Product, error) {
	units, err := c.listUnits(ctx)
	if err != nil {
		return nil, err
	}
	namesByUnitID := map[guid]string{}
	for _, unit := range units {
		namesByUnitID[unit.ID] = unit.Name
	}
	var rows []product
	err = c.get(ctx, formatJSON, "v2/entities/products/list", url.Values{"includeDeleted": {"true"}}, &rows)
	var products []inventory.Product
	for _, row := range rows {
		if slices.Contains(importedProductTypes, row.Type) {
			products = append(products, row.convert(namesByUnitID[row.MainUnit]))
		}
	}
	return products, err
}

func (p product) convert(unitName string) inventory.Product {
	result := inventory.Product{ID: string(p.ID), Name: p.Name, UnitName: unitName, IsDeleted: p.Deleted}
	qtyByContainer := map[guid]decimal.Decimal{"": decimal.NewFromInt(1)}
	for _, container := range p.Containers {
		if !container.Deleted && container.Count.IsPositive() {
			qtyByContainer[container.ID] = container.Count
			result.Packs = append(result.Packs, inventory.Pack{Name: container.Name, Qty: container.Count})
		}
	}
	for _, barcode := range p.Barcodes {
		if qty, exists := qtyByContainer[barcode.ContainerID]; exists {
			result.Barcodes = append(result.Barcodes, inventory.Barcode{Code: barcode.Barcode, Qty: qty})
		}
	}
	return result
}

// CreateProduct refuses a unit that the server lacks.
func (c *Client) CreateProduct(ctx context.Context, added inventory.NewProduct) (string, error) {
	units, err := c.listUnits(ctx)
	if err != nil {
		return "", markNotSent(err)
	}
	index := slices.IndexFunc(units, func(unit entity) bool {
		measure, exists := vocabulary.FindMeasure(unit.Name)
		return exists && !unit.Deleted && string(measure.Unit) == added.Unit && measure.Factor.Equal(decimal.NewFromInt(1))
	})
	if index < 0 {
		return "", newRefusal(fmt.Sprintf("Нет единицы измерения «%s»", unitNames[added.Unit]))
	}
	return c.saveEntity(ctx, "v2/entities/products/save",
		map[string]any{"name": added.Name, "type": productTypesByRole[added.Role], "mainUnit": units[index].ID})
}

// saveEntity returns the id of what a JSON write saved.
func (c *Client) saveEntity(ctx context.Context, path string, input any) (string, error) {
	var result envelope[struct{ ID guid }]
	if err := c.post(ctx, formatJSON, path, input, &result); err != nil {
		return "", err
	}
	return string(result.Response.ID), result.check()
}

type storeSpecification struct {
	Departments []guid `json:"departments"`
	Inverse     bool   `json:"inverse"`
}

func (s *storeSpecification) includes(departmentID string) bool {
	return slices.Contains(s.Departments, guid(departmentID)) != s.Inverse
}

type assemblyChart struct {
	ID, AssembledProductID                  guid
	DateFrom, DateTo, TechnologyDescription string
	AssembledAmount                         decimal.Decimal
	Items                                   []struct {
		ProductID              guid
		AmountIn, AmountMiddle decimal.Decimal
		StoreSpecification     *storeSpecification
	}
}

// listRecipes returns, per product, the latest card that applies today.
func (c *Client) listRecipes(ctx context.Context) (recipes []inventory.Recipe, err error) {
	today := c.formatTime(time.Now(), time.DateOnly)
	var list struct{ AssemblyCharts []assemblyChart }
	err = c.get(ctx, formatJSON, "v2/assemblyCharts/getAll", url.Values{"dateFrom": {today}, "includePreparedCharts": {"false"}}, &list)
	slices.SortStableFunc(list.AssemblyCharts, func(a, b assemblyChart) int { return cmp.Compare(a.DateFrom, b.DateFrom) })
	isListed := map[guid]bool{}
	for _, chart := range slices.Backward(list.AssemblyCharts) {
		appliesToday := chart.DateFrom <= today && (chart.DateTo == "" || today < chart.DateTo)
		if appliesToday && !isListed[chart.AssembledProductID] {
			isListed[chart.AssembledProductID] = true
			recipes = append(recipes, chart.convert())
		}
	}
	return recipes, err
}

func (chart assemblyChart) convert() inventory.Recipe {
	recipe := inventory.Recipe{
		ID: string(chart.ID), ProductID: string(chart.AssembledProductID),
		OutputQty: chart.AssembledAmount, Instructions: chart.TechnologyDescription,
	}
	for _, item := range chart.Items {
		line := inventory.RecipeLine{ProductID: string(item.ProductID), GrossQty: item.AmountIn, NetQty: item.AmountMiddle}
		if item.StoreSpecification != nil {
			line.AppliesTo = item.StoreSpecification.includes
		}
		recipe.Lines = append(recipe.Lines, line)
	}
	return recipe
}

// SaveRecipe creates a card that applies from today. The yield of each ingredient is its net quantity.
func (c *Client) SaveRecipe(ctx context.Context, recipe inventory.Recipe) (string, error) {
	type chartItem struct {
		SortWeight   int         `json:"sortWeight"`
		ProductID    string      `json:"productId"`
		AmountIn     json.Number `json:"amountIn"`
		AmountMiddle json.Number `json:"amountMiddle"`
		AmountOut    json.Number `json:"amountOut"`
	}
	items := make([]chartItem, len(recipe.Lines))
	for index, line := range recipe.Lines {
		items[index] = chartItem{index, line.ProductID, toNumber(line.GrossQty), toNumber(line.NetQty), toNumber(line.NetQty)}
	}
	return c.saveEntity(ctx, "v2/assemblyCharts/save", map[string]any{
		"assembledProductId": recipe.ProductID, "assembledAmount": toNumber(recipe.OutputQty),
		"dateFrom": c.formatTime(time.Now(), time.DateOnly), "dateTo": nil,
		"productWriteoffStrategy": "ASSEMBLE", "productSizeAssemblyStrategy": "COMMON",
		"effectiveDirectWriteoffStoreSpecification": storeSpecification{Departments: []guid{}},
		"items": items, "technologyDescription": recipe.Instructions,
	})
}
