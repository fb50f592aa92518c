package demo

import (
	"context"

	"zapas/dev/demo/restaurant"
)

// A connected facility gets its catalogue and history from the inventory control system instead.
func init() {
	registerStep(step{name: "catalog", order: 10, run: func(ctx context.Context, environment Environment, facility Facility) error {
		if facility.HasInventoryConnection {
			return nil
		}
		_, err := ensureRestaurant(ctx, environment, facility)
		return err
	}})
	registerStep(step{name: "history", order: 20, run: func(ctx context.Context, environment Environment, facility Facility) error {
		if facility.HasInventoryConnection {
			return nil
		}
		seeded, err := ensureRestaurant(ctx, environment, facility)
		if err != nil {
			return err
		}
		return seeded.SeedHistory(ctx, environment.Pool)
	}})
}

// ensureRestaurant returns the facility's demo catalogue and planned days, creating the catalogue if it is absent.
func ensureRestaurant(ctx context.Context, environment Environment, facility Facility) (*restaurant.Restaurant, error) {
	return restaurant.SeedCatalog(ctx, environment.Pool, restaurant.Options{
		Manager: facility.Manager, Receiver: facility.Merchandiser, Language: facility.Language,
		KitchenID: facility.KitchenID, BarID: facility.BarID, WarehouseID: facility.WarehouseID,
	})
}
