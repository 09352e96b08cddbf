FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /chalkline ./cmd/chalkline

# The static image has CA certificates, a writable /tmp for exports, and no shell.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /chalkline /usr/local/bin/chalkline
ENV METRICS_ADDR=:9090
EXPOSE 8080 9090
ENTRYPOINT ["/usr/local/bin/chalkline"]
CMD ["serve"]
