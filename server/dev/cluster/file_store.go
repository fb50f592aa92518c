package cluster

import (
	"crypto/rand"
	"net"
	"net/http"
	"path/filepath"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
)

// FileStore is gofakes3 on a directory. It keeps its files while it is stopped.
type FileStore struct {
	address string
	handler http.Handler
	server  *http.Server
}

func (c *Cluster) startFileStore() error {
	port, err := findFreePort()
	if err != nil {
		return err
	}
	files, err := s3afero.FsPath(filepath.Join(c.directory, "files"), s3afero.FsPathCreateAll)
	if err != nil {
		return err
	}
	backend, err := s3afero.MultiBucket(files)
	if err != nil {
		return err
	}
	c.settings["S3_BUCKET"] = "zapas"
	if err := backend.CreateBucket(c.settings["S3_BUCKET"]); err != nil {
		return err
	}
	c.Files = &FileStore{address: net.JoinHostPort(loopback, port), handler: gofakes3.New(backend).Server()}
	c.settings["S3_ENDPOINT"] = "http://" + c.Files.address
	c.settings["S3_ACCESS_KEY_ID"], c.settings["S3_SECRET_ACCESS_KEY"] = rand.Text(), rand.Text()
	return c.Files.Start()
}

// Start listens on the same address each time.
func (f *FileStore) Start() error {
	listener, err := net.Listen("tcp", f.address)
	if err != nil {
		return err
	}
	server := &http.Server{Handler: f.handler}
	f.server = server
	go func() { _ = server.Serve(listener) }() // Stop ends it with http.ErrServerClosed.
	return nil
}

// Stop also breaks the transfers in progress.
func (f *FileStore) Stop() error {
	if f == nil || f.server == nil {
		return nil
	}
	return f.server.Close()
}
