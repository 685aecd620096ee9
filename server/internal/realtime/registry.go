package realtime

import (
	"slices"
	"sync"

	"github.com/google/uuid"
)

// registry maps users to their connections on this instance. It replaces the library's rooms,
// which lose a join that coincides with the room's last leave.
type registry struct {
	mutex               sync.RWMutex
	connectionsByUserID map[uuid.UUID][]*connection
}

func (r *registry) addConnection(added *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.connectionsByUserID == nil {
		r.connectionsByUserID = map[uuid.UUID][]*connection{}
	}
	existing := r.connectionsByUserID[added.userID]
	if len(existing) > 0 {
		added.sendMutex = existing[0].sendMutex
	} else {
		added.sendMutex = &sync.Mutex{}
	}
	r.connectionsByUserID[added.userID] = append(slices.Clip(existing), added)
}

func (r *registry) removeConnection(removed *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	remaining := slices.DeleteFunc(slices.Clone(r.connectionsByUserID[removed.userID]), func(other *connection) bool { return other == removed })
	if len(remaining) == 0 {
		delete(r.connectionsByUserID, removed.userID)
	} else {
		r.connectionsByUserID[removed.userID] = remaining
	}
}

// listForUser returns a slice that the registry never modifies.
func (r *registry) listForUser(userID uuid.UUID) []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return r.connectionsByUserID[userID]
}

func (r *registry) listAll() []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var connections []*connection
	for _, userConnections := range r.connectionsByUserID {
		connections = append(connections, userConnections...)
	}
	return connections
}
