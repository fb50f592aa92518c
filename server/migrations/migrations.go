// Package migrations embeds the SQL migrations. They run forward only: a rollback is a restore
// from backup.
package migrations

import "embed"

// Files holds every migration, named VERSION_subject.up.sql.
//
//go:embed *.up.sql
var Files embed.FS
