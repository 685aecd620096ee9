package main

import (
	"context"
	"errors"
	"os"
	"path/filepath"

	"verandah/server/dev/localdb"
)

// storage is where the development server keeps its data.
type storage struct {
	databaseURL    string
	mediaDirectory string
	release        func() error
}

func openStorage(ctx context.Context, isEphemeral bool) (storage, error) {
	if !isEphemeral {
		return openPersistentStorage(ctx)
	}
	database, err := localdb.CreateTemporary(ctx)
	if err != nil {
		return storage{}, err
	}
	dropDatabase := func() error { return database.Drop(context.WithoutCancel(ctx)) }
	mediaDirectory, err := os.MkdirTemp("", "verandah-media-")
	if err != nil {
		return storage{}, errors.Join(err, dropDatabase())
	}
	release := func() error { return errors.Join(dropDatabase(), os.RemoveAll(mediaDirectory)) }
	return storage{databaseURL: database.URL, mediaDirectory: mediaDirectory, release: release}, nil
}

// openPersistentStorage keeps media outside the checkout, because every checkout shares the development database.
func openPersistentStorage(ctx context.Context) (storage, error) {
	database, err := localdb.OpenDevelopment(ctx)
	if err != nil {
		return storage{}, err
	}
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return storage{}, err
	}
	mediaDirectory := filepath.Join(cacheDirectory, "verandah", database.Name)
	return storage{databaseURL: database.URL, mediaDirectory: mediaDirectory, release: func() error { return nil }}, nil
}
