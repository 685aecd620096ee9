package testserver

import (
	"context"
	"errors"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Creating and dropping a database costs more than most tests, so a test gets an emptied one where possible.
var databases databasePool

// databasePool gives each running test a database of its own.
type databasePool struct {
	mutex         sync.Mutex
	idleDatabases []*pooledDatabase
	// testCount includes the parallel tests that are waiting to run.
	testCount int
}

// registerTest keeps the idle databases until t has ended. The last test to end drops them.
func (p *databasePool) registerTest(t *testing.T) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.testCount++

	t.Cleanup(func() {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		p.testCount--
		if p.testCount > 0 {
			return
		}
		var errs []error
		for _, database := range p.idleDatabases {
			errs = append(errs, database.drop(context.Background()))
		}
		p.idleDatabases = nil
		require.NoError(t, errors.Join(errs...))
	})
}

// acquireDatabase returns the URL of a database that holds only what the migrations created. It is t's until t ends.
func (p *databasePool) acquireDatabase(t *testing.T) string {
	database := p.takeIdleDatabase()
	if database == nil {
		var err error
		database, err = createPooledDatabase(t.Context())
		require.NoError(t, err)
	}
	t.Cleanup(func() { require.NoError(t, p.releaseDatabase(context.Background(), database)) })
	return database.URL
}

// takeIdleDatabase returns nil if no database is idle.
func (p *databasePool) takeIdleDatabase() *pooledDatabase {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.idleDatabases) == 0 {
		return nil
	}
	database := p.idleDatabases[0]
	p.idleDatabases = p.idleDatabases[1:]
	return database
}

func (p *databasePool) releaseDatabase(ctx context.Context, database *pooledDatabase) error {
	isReusable, err := database.reset(ctx)
	if err != nil || !isReusable {
		return errors.Join(err, database.drop(ctx))
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.idleDatabases = append(p.idleDatabases, database)
	return nil
}
