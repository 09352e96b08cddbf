// Package release builds the release binary and runs it as a child process, for tests and benchmarks.
package release

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
)

// Package is the import path of the release entry point.
const Package = "chalkline.app/server/cmd/chalkline"

// Build compiles the release binary into directory and returns its path.
func Build(ctx context.Context, directory string) (string, error) {
	binaryPath := filepath.Join(directory, "chalkline")
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, Package).CombinedOutput(); err != nil {
		return "", fmt.Errorf("build %s: %w\n%s", Package, err, output)
	}
	return binaryPath, nil
}

// Process is a running `chalkline serve`.
type Process struct {
	URL        string
	MetricsURL string
	command    *exec.Cmd
}

// Serve starts the binary on a free loopback port, with environment as its only settings.
func Serve(ctx context.Context, binaryPath string, environment map[string]string) (*Process, error) {
	command := exec.CommandContext(ctx, binaryPath, "serve")
	command.Env = []string{"HTTP_ADDR=127.0.0.1:0", "HOME=" + os.Getenv("HOME"), "USER=" + os.Getenv("USER")}
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	var stderr bytes.Buffer
	command.Stderr = &stderr
	stdout, err := command.StdoutPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start %s: %w", binaryPath, err)
	}

	logLines := bufio.NewReader(stdout)
	var listening struct {
		HTTPAddr    string `json:"http_addr"`
		MetricsAddr string `json:"metrics_addr"`
	}
	if err := json.NewDecoder(logLines).Decode(&listening); err != nil {
		_ = command.Process.Kill()
		return nil, errors.Join(command.Wait(), errors.New(stderr.String()))
	}
	go func() { _, _ = io.Copy(io.Discard, logLines) }()
	return &Process{URL: "http://" + listening.HTTPAddr, MetricsURL: "http://" + listening.MetricsAddr + "/metrics", command: command}, nil
}

// Stop sends signal and waits for the process. It returns nil after a clean exit.
func (p *Process) Stop(signal os.Signal) error {
	if err := p.command.Process.Signal(signal); err != nil {
		return fmt.Errorf("signal server: %w", err)
	}
	return p.command.Wait()
}
