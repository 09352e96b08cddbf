package test

import (
	"context"
	"flag"
	"os"
	"sync"
	"testing"

	"chalkline.app/server/dev/release"
)

var binaryDirectory string

var buildRelease = sync.OnceValues(func() (string, error) { return release.Build(context.Background(), binaryDirectory) })

func TestMain(m *testing.M) {
	// A fixed seed makes the property tests repeatable. -rapid.seed overrides it.
	err := flag.Set("rapid.seed", "1")
	if err != nil {
		panic(err)
	}
	if binaryDirectory, err = os.MkdirTemp("", "chalkline-release-"); err != nil {
		panic(err)
	}
	defer os.RemoveAll(binaryDirectory)
	m.Run()
}
